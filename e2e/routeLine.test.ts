import {pickGate, waitForText} from './support/gateActions';
import {openPhone} from './support/openPhone';

it('keeps "counter-clockwise" on one line at 320 dp', async () => {
  const phone = await openPhone({width: 320, height: 568, position: 'mk-25'});
  await pickGate(phone, '79');
  await waitForText(phone, /counter-clockwise/);

  expect(await phone.auditScreen()).toEqual([]);
});
