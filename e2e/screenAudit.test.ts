import {openPhone} from './support/openPhone';

let phone;

beforeAll(async () => {
  phone = await openPhone({language: null});
});

it.each([
  ['has no role', '<div tabindex="0" aria-label="Save">Save</div>'],
  ['has no name', '<button role="button"></button>'],
  ['height=47', '<button style="width: 48px; height: 47px"></button>'],
  ['contrastRatio=4.5', '<p style="color: #767676; background: #fff">Gate</p>'],
  ['fontSizePx=13', '<p style="font-size: 13px">Gate</p>'],
  ['overflows sideways', '<p style="width: 9px">Gate</p>'],
  [
    'breaks inside Gate',
    '<p style="width: 20px; word-break: break-all">Gate</p>',
  ],
  ['shows a key', '<p>gates.saveGate</p>'],
  ['a placeholder', '<p>Gate {{number}}</p>'],
])('reports "%s"', async (expectedMessage, html) => {
  await phone.page.evaluate(value => (document.body.innerHTML = value), html);

  expect(await phone.auditScreen()).toContainEqual(
    expect.stringContaining(expectedMessage),
  );
});
