import { expect } from '@playwright/test';
import { translatorFor } from '@tidyround/domain/translations/translator';
import {
  button,
  goOffline,
  goOnline,
  shown,
  signIn,
  tab,
  test,
  textbox,
} from './support.js';

const translateToEnglish = translatorFor('en');
const SECOND_LANGUAGE = 'ar';
const translateToSecondLanguage = translatorFor(SECOND_LANGUAGE);

const enterDigits = async (page, digits) => {
  for (const digit of digits) await button(page, digit).click();
};

const choosePin = async (page, t, pin) => {
  await enterDigits(page, pin);
  await expect(shown(page, t('sharedPhone.repeatPin'))).toBeVisible();
  await enterDigits(page, pin);
};

const switchPerson = async (page, t, name, pin) => {
  await button(page, new RegExp(t('sharedPhone.switchPerson'))).click();
  await page.getByRole('radio', { name }).click();
  await enterDigits(page, pin);
};

/** From Home, starts the next visit and files a report. */
const startAndReport = async (page, t, title) => {
  await button(page, t('interventions.steps.start')).click();
  await button(page, t('reports.new')).click();
  await textbox(page, t('fieldNames.title')).fill(title);
  await button(page, t('reports.save')).click();
  await expect(button(page, t('reports.save'))).toBeHidden();
};

test('two agents work offline on one device, and both arrive with only one active', async ({
  company: { agent, colleague, supervisor, plan },
  deviceOf,
}) => {
  await colleague.edit('users', colleague.id, { locale: SECOND_LANGUAGE });
  await plan();
  await plan({ agentIds: [colleague.id] });
  const page = await deviceOf(agent);
  await tab(page, 'More').click();
  await button(page, 'Settings').click();
  await button(page, 'Share this phone').click();
  await choosePin(page, translateToEnglish, '2580');
  await signIn(page, colleague);
  await choosePin(page, translateToSecondLanguage, '7391');
  await expect(
    button(page, translateToSecondLanguage('interventions.steps.start')),
  ).toBeVisible();

  await switchPerson(page, translateToSecondLanguage, 'Awa Diallo', '2580');
  await goOffline(page);
  await startAndReport(page, translateToEnglish, 'Leak');
  await switchPerson(page, translateToEnglish, 'Jo Okafor', '7391');
  await startAndReport(page, translateToSecondLanguage, 'Broken lock');
  await tab(page, translateToSecondLanguage('menu.Reports')).click();
  await expect(shown(page, 'Broken lock')).toBeVisible();
  await expect(page.getByText('Leak')).toHaveCount(0);

  await page.reload();
  await page.getByRole('radio', { name: 'Awa Diallo' }).click();
  await enterDigits(page, '2580');
  await tab(page, 'Reports').click();
  await expect(shown(page, 'Leak')).toBeVisible();
  await goOnline(page);

  const listAuthors = async () =>
    Object.fromEntries(
      (await supervisor.list('reports')).map(({ title, authorId }) => [
        title,
        authorId,
      ]),
    );
  await expect
    .poll(listAuthors)
    .toEqual({ Leak: agent.id, 'Broken lock': colleague.id });
  const workTimes = await supervisor.list('work-times');
  expect(workTimes.map(({ userId }) => userId).sort()).toEqual(
    [agent.id, colleague.id].sort(),
  );
  await expect(page.getByText('Broken lock')).toHaveCount(0);
});
