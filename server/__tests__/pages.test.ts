import {LANGUAGES, PAGE_PATHS} from '@gate-finder/common/api';
import {setUpTestServer} from './support/testServer';

const server = setUpTestServer({
  environment: {CONTACT_EMAIL: 'help@example.com'},
});

async function getHtml(path, language?) {
  const response = await server.anonymous
    .get(path)
    .query({language})
    .expect(200)
    .expect('Content-Type', /html/);
  return response.text;
}

describe.each(Object.values(PAGE_PATHS))('GET %s', path => {
  it.each([
    ['ar', 'rtl'],
    ['en', 'ltr'],
    ['ur', 'rtl'],
    ['id', 'ltr'],
    ['tr', 'ltr'],
  ])('renders language=%s with dir=%s', async (language, direction) => {
    expect(await getHtml(path, language)).toContain(
      `<html lang="${language}" dir="${direction}">`,
    );
  });

  it('shows the contact address', async () => {
    expect(await getHtml(path)).toContain('href="mailto:help@example.com"');
  });

  it('falls back to Arabic for an unknown language', async () => {
    expect(await getHtml(path, '"><b>')).toBe(await getHtml(path, 'ar'));
  });
});

it.each(LANGUAGES)(
  'discloses ML Kit in the %s privacy policy',
  async language => {
    expect(await getHtml('/privacy', language)).toContain('Google ML Kit');
  },
);
