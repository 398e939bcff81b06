import type { Page } from '@playwright/test';
import { createPermissions, type FakePhoneChanges } from '../../fakes';
import { captureScreen, expect, openSettings, pressButton } from '../support';

const STEP_BUTTONS = [
  'Get started',
  'Skip',
  'Skip',
  'Skip',
  'Skip',
  'Keep them off',
];

function captureStep(
  name: string,
  stepIndex: number,
  buttonName: string,
  permissions: FakePhoneChanges['permissions'] = {},
) {
  async function navigate(page: Page) {
    for (const stepButton of STEP_BUTTONS.slice(0, stepIndex)) {
      await pressButton(page, stepButton);
    }
    await expect(page.getByRole('button', { name: buttonName })).toBeVisible();
  }
  captureScreen(`onboarding-${name}`, navigate, {
    slices: { onboarding: undefined },
    phone: { permissions: { ...createPermissions('denied'), ...permissions } },
  });
}

captureStep('welcome', 0, 'Get started');
captureStep('usage-granted', 1, 'Continue', { usage: 'granted' });
captureStep('contacts', 2, 'Allow contacts');
captureStep('contacts-blocked', 2, 'Open App info', { contacts: 'blocked' });
captureStep('files', 3, 'Allow file access');
captureStep('chats-restricted', 4, 'Open App info', {
  notifications: 'restricted',
});
captureStep('suggestions', 5, 'Keep them off');
captureStep('launcher', 6, 'Start searching');

captureScreen(
  'launcher-setup',
  async page => {
    await openSettings(page, 'Open from anywhere');
    await page.getByRole('button', { name: /^Add the Quick Settings/ }).click();
    await expect(page.getByText(/tap the pencil/)).toBeVisible();
  },
  {
    phone: {
      homePackageName: 'com.teslacoilsw.launcher',
      isPinningSupported: false,
    },
  },
);
