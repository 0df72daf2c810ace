import {FOUND_ITEM_LIFETIME_DAYS} from '@gate-finder/common/api';
import {millisecondsInDay} from 'date-fns/constants';
import {
  launchItemPhone,
  LOST_FIELDS,
  PRO_ENTITLEMENT,
} from '../support/itemPhone';

jest.useFakeTimers();

let apiClient, phone, server;

beforeEach(async () => {
  phone = await launchItemPhone();
  ({apiClient, server} = phone);
  await apiClient.verifyEntitlement(PRO_ENTITLEMENT.purchase);
});

it('counts the existing matches of a new lost item', async () => {
  server.addFoundItem();

  const {matchCount} = await apiClient.createLostItem(LOST_FIELDS);

  expect(matchCount).toBe(1);
});

it('counts the matches of a lost item as edited', async () => {
  server.addFoundItem({colour: 'red'});
  const {id} = await apiClient.createLostItem(LOST_FIELDS);

  const {matchCount} = await apiClient.updateLostItem(id, {colour: 'red'});

  expect(matchCount).toBe(1);
});

it('lists an expired item to its owner as removed', async () => {
  await phone.enqueueFoundPost();
  await jest.advanceTimersByTimeAsync(0);

  phone.services.clock.advanceTime(
    FOUND_ITEM_LIFETIME_DAYS * millisecondsInDay,
  );

  const {items} = await apiClient.listFoundItems({owner: 'me'});
  expect(items).toMatchObject([{status: 'removed'}]);
});

it('answers 404 for another user’s removed item', async () => {
  const {id} = server.addFoundItem({status: 'removed'});

  await expect(apiClient.getFoundItem(id)).rejects.toThrow('notFound');
});
