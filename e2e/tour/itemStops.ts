import type {Tour} from './openTour';
import {refuseRequests, setFaceCount} from './serviceOverrides';

// No test file that shares the database posts this category.
const CATEGORY = 'items.category.phone';
const COLOUR = 'items.colour.purple';
const ITEM_DOORWAY_ID = 'mk-62';
/** Only a card's name has two middle dots. */
const FIRST_CARD = /·.+·/;

export async function visitEmptyFeed(tour: Tour) {
  const {phone, pressControls, pressTab, recordStop} = tour;

  await phone.setOnline(false);
  await pressTab('FoundFeed');
  await recordStop('feed-offline', 'items.list.failedTitle');

  // The handler never answers, so the request waits until the route is removed.
  await phone.page.route(/\/found\?mosqueId/, () => undefined);
  await phone.setOnline(true);
  await pressControls('gates.city.madinah');
  await phone.page.getByRole('progressbar').first().waitFor();
  await recordStop('feed-loading', 'items.feed.title');
  await phone.page.unrouteAll();

  await pressControls('items.feed.anyGate');
  await recordStop('gate-chooser', 'items.form.chooseGate');
  await pressControls('common.back', 'items.feed.anyCategory');
  await recordStop('category-dialog', 'items.form.categoryLabel');
  await pressControls(CATEGORY);
  await recordStop('feed-empty', 'items.feed.emptyTitle');
  await pressControls('items.feed.clearFilters', 'gates.city.makkah');
  await pressControls('items.myPosts.title');
  await recordStop('my-posts-empty', 'items.myPosts.emptyTitle');
  await pressControls('common.back');
}

export async function visitFoundPost(tour: Tour) {
  const {phone, pressControls, fillField, recordStop} = tour;

  await phone.setPosition(ITEM_DOORWAY_ID);
  await tour.pressTab('FoundFeed');
  await pressControls('items.feed.reportFound');
  await recordStop('terms-dialog', 'items.terms.title');
  await pressControls('items.terms.accept');
  await recordStop('found-form', 'items.form.guardAdvice');
  await phone.setCameraImage('object');
  await setFaceCount(tour, 1);
  await pressControls('common.takePhoto');
  await recordStop('found-form-face', 'items.errors.photoShowsFace');
  await setFaceCount(tour, 0);
  await pressControls('common.takePhoto');
  await phone.page.getByRole('img').first().waitFor();
  await pressControls(CATEGORY);
  await recordStop('found-form-category', 'items.form.privacyAdvice');
  await pressControls(COLOUR);
  await fillField('items.form.noteLabel', '+966500000000');
  await recordStop('found-form-note', 'items.errors.textContainsPhoneNumber');
  await fillField('items.form.noteLabel', '');

  await phone.setOnline(false);
  await pressControls('items.form.submit');
  await recordStop('feed-queued', 'items.status.queued');
  await pressControls(new RegExp(tour.t('items.status.queued')));
  await recordStop('own-item-queued', 'items.myPosts.queuedMessage');
  await refuseRequests(tour, /\/found$/, 400, 'doorwayNotInMosque');
  await phone.setOnline(true);
  await recordStop('own-item-refused', 'items.errors.doorwayNotInMosque');
  await phone.page.unrouteAll();
  await pressControls('common.retry');
  await tour.waitForText('items.status.waiting');
  await pressControls('common.edit');
  await recordStop('found-edit', 'items.form.editTitle');
  await pressControls('common.back', 'common.delete');
  await recordStop('delete-post-dialog', 'items.myPosts.deleteTitle');
}

/** Needs Pro, and another account's post from `visitFoundPost`. */
export async function visitLostPost(tour: Tour) {
  const {phone, pressControls, pressTab, recordStop} = tour;

  await pressTab('FoundFeed');
  await recordStop('feed', 'items.feed.title');
  await pressControls('items.feed.reportLost', 'items.terms.accept');
  await recordStop('lost-form', 'items.form.lostAdvice');
  await pressControls(CATEGORY, COLOUR, 'items.form.lostAt.yesterday');
  await recordStop('lost-form-time', 'items.form.lostAtHint');
  await pressControls('items.form.submit');
  await phone.notificationBanners.first().waitFor();
  await recordStop('feed-new-match', 'items.feed.title');
  await phone.notificationBanners.first().click();

  // The restart clears the snackbar.
  await phone.restart();
  await pressTab('FoundFeed');
  await pressControls('items.myPosts.title');
  await recordStop('my-posts', 'items.matches.show');
  await pressControls('items.matches.show');
  await phone.page.getByRole('button', {name: FIRST_CARD}).first().waitFor();
  await recordStop('matches', 'items.matches.title');
}

export async function visitFoundItem(tour: Tour) {
  const {phone, pressControls, recordStop} = tour;

  await pressControls(FIRST_CARD);
  await recordStop('item', 'items.item.guide');
  await phone.setPosition(ITEM_DOORWAY_ID);
  await pressControls('items.item.guide');
  await recordStop('dial', 'guidance.checkSign');
  await pressControls('common.back', 'items.moderation.report');
  await recordStop('report-dialog', 'items.moderation.reportTitle');
  await pressControls('common.cancel', 'items.moderation.block');
  await recordStop('block-dialog', 'items.moderation.blockTitle');
  await phone.setOnline(false);
  await pressControls('common.cancel', 'common.back', FIRST_CARD);
  await recordStop('item-offline', 'items.item.staleMessage');
  await pressControls('common.back', 'common.back', 'common.back');
  await recordStop('feed-cached', 'items.list.retryHint');
  await phone.setOnline(true);
  await refuseRequests(tour, /\/found\/[\w-]+$/, 404, 'notFound');
  await pressControls(FIRST_CARD);
  await recordStop('item-deleted', 'items.item.goneTitle');
  await pressControls('common.back');
}

export async function visitLostEdit(tour: Tour) {
  const {pressControls, recordStop} = tour;

  await pressControls('items.myPosts.title', 'common.edit');
  await recordStop('lost-edit', 'items.form.editTitle');
  await pressControls('items.colour.pink', 'common.save');
  await pressControls(
    new RegExp(tour.t('items.matches.show', {matchCount: 0})),
  );
  await recordStop('matches-empty', 'items.matches.emptyTitle');
  await pressControls('common.back', 'common.back');
}
