import isEqual from 'fast-deep-equal';
import type { CustomTarget } from '../model/target';
import { parseTemplateInput, type TemplateInputType } from './template-inputs';
import { TEMPLATE_IDS, type TemplateId, TEMPLATES } from './templates';

interface TemplateMatch {
  templateId: TemplateId;
  templateInput: string;
}

/** Each template puts its encoded value at the end of its link. */
function decodeLinkEnd(link: string): string {
  try {
    return decodeURIComponent(link.split(/[=/:]/).pop() ?? '');
  } catch {
    return '';
  }
}

/** The text from which a template with `inputType` could have made `target`. */
function inferInput(
  inputType: TemplateInputType,
  target: CustomTarget,
): string {
  const intent = target.type === 'intent' ? target.intent : {};
  const link = target.type === 'url' ? target.url : (intent.data ?? '');
  const extraValues = (intent.extras ?? []).map(extra => extra.value);
  switch (inputType) {
    case 'spotifyPlaylist':
    case 'youtubePlaylist':
      return link;
    case 'internationalPhone':
      return decodeLinkEnd(link).replace(/^\+?/, '+');
    case 'minutes':
      return String(Number(extraValues[0]) / 60);
    case 'time':
      return `${extraValues[0]}:${String(extraValues[1]).padStart(2, '0')}`;
    default:
      return decodeLinkEnd(link);
  }
}

/** The template and input that make exactly `target`, so that it reopens as one field. */
export function findTemplateMatch(
  target: CustomTarget,
): TemplateMatch | undefined {
  for (const templateId of TEMPLATE_IDS) {
    const { inputType, createTarget } = TEMPLATES[templateId];
    const templateInput = inferInput(inputType, target);
    const value = parseTemplateInput(inputType, templateInput);
    if (value !== null && isEqual(createTarget(value), target)) {
      return { templateId, templateInput };
    }
  }
  return undefined;
}
