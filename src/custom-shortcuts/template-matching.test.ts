import { findTemplateMatch } from './template-matching';
import { parseTemplateInput } from './template-inputs';
import { TEMPLATE_IDS, TEMPLATES } from './templates';

const INPUTS = {
  address: 'Flat 1/2, A=B: 100% Café',
  phone: '+14155550134',
  internationalPhone: '+442079460958',
  email: 'a+b@example.com',
  username: 'nasa',
  youtubeChannel: '@café',
  forum: 'android',
  spotifyPlaylist: 'https://open.spotify.com/playlist/37i9dQZF1DXcBWIGoYBM5M',
  youtubePlaylist: 'https://www.youtube.com/playlist?list=PL-a_1',
  minutes: '25',
  time: '19:05',
};

test.each(TEMPLATE_IDS)('the target of %s gives its input back', templateId => {
  const { inputType, createTarget } = TEMPLATES[templateId];
  const templateInput = INPUTS[inputType];
  const target = createTarget(parseTemplateInput(inputType, templateInput));
  expect(findTemplateMatch(target)).toEqual({ templateId, templateInput });
});

test.each([
  'https://github.com/octocat/hello',
  'https://github.com/octocat?tab=stars',
  'https://github.com/100%',
])('%s matches no template', url => {
  const packageName = TEMPLATES.github.packageName;
  expect(findTemplateMatch({ type: 'url', url, packageName })).toBeUndefined();
});
