import {randomUUID} from 'node:crypto';
import {expectError} from './support/apiClient';
import {setUpTestServer} from './support/testServer';

describe('an account at its write limit', () => {
  const server = setUpTestServer({environment: {WRITE_RATE_LIMIT: '2'}});
  let user;

  beforeEach(async () => {
    user = await server.signIn();
    await user.postFound();
  });

  it('gets 429 with Retry-After for a write', async () => {
    const response = await user.post('/found');
    expectError(response, 429, 'rateLimited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('can still read', async () => {
    await user.get('/found').expect(200);
  });

  it('can still be deleted', async () => {
    await user.delete('/users/me').expect(204);
  });

  it('does not limit another account on the same address', async () => {
    const otherUser = await server.signIn();
    await otherUser.verifyReceipt('ios', 'dev-1').expect(200);
  });
});

describe('the sign-in limit', () => {
  function signInFrom(server, forwardedFor) {
    return server.anonymous
      .post('/users', {installSecret: randomUUID()})
      .set('X-Forwarded-For', forwardedFor);
  }

  describe('with no trusted proxy', () => {
    const server = setUpTestServer({environment: {SIGN_IN_RATE_LIMIT: '1'}});

    it('ignores X-Forwarded-For', async () => {
      await signInFrom(server, '192.0.2.1').expect(200);
      expectError(await signInFrom(server, '192.0.2.2'), 429, 'rateLimited');
    });
  });

  describe('with one trusted proxy', () => {
    const server = setUpTestServer({
      environment: {SIGN_IN_RATE_LIMIT: '1', TRUSTED_PROXY_COUNT: '1'},
    });

    it('counts each client address separately', async () => {
      await signInFrom(server, '192.0.2.1').expect(200);
      await signInFrom(server, '192.0.2.2').expect(200);
    });

    it('uses only the address that the proxy appended', async () => {
      await signInFrom(server, '192.0.2.1').expect(200);
      await signInFrom(server, '192.0.2.2, 192.0.2.1').expect(429);
    });
  });
});
