import {expectError} from './support/apiClient';
import {setUpTestServer} from './support/testServer';

const server = setUpTestServer();

describe('POST /users', () => {
  it('returns the same user for the same secret', async () => {
    const user = await server.signIn();
    expect((await server.signIn(user.installSecret)).id).toBe(user.id);
  });

  it('returns different users for different secrets', async () => {
    const user = await server.signIn();
    expect((await server.signIn()).id).not.toBe(user.id);
  });

  it('keeps an earlier token valid after a re-issue', async () => {
    const user = await server.signIn();
    await server.signIn(user.installSecret);
    await user.get('/found').expect(200);
  });

  it('gives every concurrent first sign-in a valid token', async () => {
    const users = await Promise.all(
      Array.from({length: 8}, () => server.signIn('one-shared-install-secret')),
    );
    await Promise.all(users.map(user => user.get('/found').expect(200)));
  });

  it('stores neither the secret nor the token', async () => {
    const user = await server.signIn();
    const [row] = await server.listRows('users');
    const storedText = Object.values(row).join();
    expect(storedText).not.toContain(user.installSecret);
    expect(storedText).not.toContain(user.token);
  });
});

describe('DELETE /users/me', () => {
  it('removes every row that names the user or their items', async () => {
    const user = await server.signInPro();
    const otherUser = await server.signInPro();
    const found = await user.postFound();
    const lost = await user.postLost();
    const otherFound = await otherUser.postFound();
    await otherUser.postLost();
    await user.post(`/found/${otherFound.id}/reports`).expect(204);
    await user
      .post('/users/me/blocks', {foundItemId: otherFound.id})
      .expect(204);
    await otherUser
      .post('/users/me/blocks', {foundItemId: found.id})
      .expect(204);

    await user.delete('/users/me').expect(204);

    const deletedIds = [user.id, found.id, found.photoId, lost.id];
    expect(JSON.stringify(await server.listAllRows())).not.toMatch(
      new RegExp(deletedIds.join('|')),
    );
  });

  it('removes attached and unattached photo files', async () => {
    const user = await server.signIn();
    await user.postFound();
    await user.uploadPhoto();
    await user.delete('/users/me').expect(204);
    expect(await server.listPhotoFiles()).toEqual([]);
  });

  it("keeps another user's post and photo", async () => {
    const user = await server.signIn();
    const otherUser = await server.signIn();
    const item = await otherUser.postFound();
    await user.delete('/users/me').expect(204);
    expect(await otherUser.listFound()).toEqual([item]);
    await otherUser.get(`/photos/${item.photoId}`).expect(200);
  });

  it('invalidates the token, even after the secret signs in again', async () => {
    const user = await server.signIn();
    await user.delete('/users/me').expect(204);
    await server.signIn(user.installSecret);
    expectError(await user.get('/found'), 401, 'unauthorized');
  });
});
