import { TEMPLATES } from '../../custom-shortcuts/templates';
import { ENTRY_RULES } from './entry-rules';

test.each(Object.entries(TEMPLATES))(
  'a restore accepts the target of the %s template',
  (_id, { createTarget }) => {
    expect(ENTRY_RULES.isTargetValid(createTarget('12'))).toBe(true);
  },
);
