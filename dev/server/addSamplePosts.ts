import type {Category, Colour} from '@gate-finder/common/api';
import {getDoorway} from '@gate-finder/common/gates';
import type {AppContext} from '../../server/src/context';
import {createFoundItem} from '../../server/src/found/service';
import {encodePhoto} from '../../server/src/photos/encodePhoto';
import {savePhoto} from '../../server/src/photos/service';
import {deleteAccount, signInUser} from '../../server/src/users/service';
import {drawSamplePhoto} from './drawSamplePhoto';

const SAMPLE_ACCOUNT = {
  installSecret: 'dev-sample-finder-install-secret',
  language: 'ar',
} as const;
const POST_INTERVAL_MS = 37 * 60_000;

const ICON_NAMES: Record<Category, string> = {
  shoes: 'footprints',
  bag: 'backpack',
  phone: 'smartphone',
  wallet: 'wallet-cards',
  keys: 'key-round',
  document: 'book-text',
  clothing: 'shirt',
  other: 'watch',
};

const FILL_COLOURS = {
  black: '#1F2328',
  grey: '#6B7280',
  brown: '#7C4A21',
  red: '#B91C1C',
  green: '#166534',
  blue: '#1D4ED8',
  gold: '#B8860B',
} satisfies Partial<Record<Colour, string>>;

type SamplePost = [
  doorwayId: string,
  category: Category,
  colour: keyof typeof FILL_COLOURS,
  note: string,
];

/** Newest first. */
const SAMPLE_POSTS: SamplePost[] = [
  ['mk-79', 'shoes', 'black', 'عند حارس الباب، بجانب الرف 12'],
  ['mk-1', 'bag', 'blue', 'Small backpack, left with the guard'],
  ['md-7', 'keys', 'gold', 'Kapıdaki görevliye bıraktım'],
  ['mk-79', 'phone', 'grey', 'Dititipkan kepada penjaga pintu'],
  ['mk-1', 'wallet', 'brown', 'دروازے کے محافظ کے پاس ہے'],
  ['md-1', 'document', 'green', 'جواز سفر سُلّم إلى الحارس'],
  ['mk-100', 'other', 'red', 'Wristwatch with a red strap'],
  ['md-7', 'clothing', 'blue', ''],
];

async function addSamplePost(
  context: AppContext,
  userId: string,
  [doorwayId, category, colour, note]: SamplePost,
): Promise<void> {
  const jpeg = await drawSamplePhoto(
    ICON_NAMES[category],
    FILL_COLOURS[colour],
  );
  const photoId = await savePhoto(context, userId, await encodePhoto(jpeg));
  const {mosqueId} = getDoorway(doorwayId);
  await createFoundItem(context, userId, {
    mosqueId,
    doorwayId,
    category,
    colour,
    note,
    photoId,
  });
}

/** Replaces the samples of an earlier run, whose photos may be in another checkout. */
export async function addSamplePosts(context: AppContext): Promise<void> {
  const now = context.clock.now();
  const previousUser = await signInUser(context, SAMPLE_ACCOUNT);
  await deleteAccount(context, previousUser.id);
  const user = await signInUser(context, SAMPLE_ACCOUNT);
  await Promise.all(
    SAMPLE_POSTS.map((post, index) => {
      const postedAt = new Date(now.getTime() - (index + 1) * POST_INTERVAL_MS);
      const clock = {now: () => postedAt};
      return addSamplePost({...context, clock}, user.id, post);
    }),
  );
}
