export async function pressButton({page}, name: string | RegExp) {
  await page.getByRole('button', {name, exact: true}).click();
}

export async function waitForText({page}, text: string | RegExp) {
  await page.getByText(text, {exact: true}).filter({visible: true}).waitFor();
}

/** Saves a first gate from the empty Home screen, in English. */
export async function pickGate(phone, gateNumber: string) {
  await pressButton(phone, 'Pick');
  await phone.page.getByRole('textbox').fill(gateNumber);
  await pressButton(phone, new RegExp(`Gate ${gateNumber}\\b`));
  await waitForText(phone, 'Your gate');
}
