import {idSchema} from '@gate-finder/common/api';
import {z} from 'zod';
import {runMatchingTransaction} from '../alerts/matching';
import type {AppContext} from '../context';
import {unpublishFoundItems} from '../found/writeQueries';
import {expireUserPhotos} from '../photos/queries';
import {deletePhotos} from '../photos/service';
import {
  dismissReports,
  getPosterId,
  insertBan,
  listPosterItemIds,
  listReportedItems,
} from './queries';

const USAGE = `Usage: npm run moderate -w server -- <command>
  list                     Print the reported items, one JSON object a line
  dismiss <found item id>  Close the item's reports and keep the item
  remove <found item id>   Remove the item, its photo and its alerts
  ban <found item id>      Ban the item's poster and remove all of their items`;

const argumentsSchema = z.union([
  z.tuple([z.literal('list')]),
  z.tuple([z.enum(['dismiss', 'remove', 'ban']), idSchema]),
]);

async function formatReportedItems({pool, clock}: AppContext): Promise<string> {
  const items = await listReportedItems(pool, clock.now());
  // JSON escapes line breaks, so a note cannot imitate another item's line.
  const lines = items.map(item => JSON.stringify(item));
  return lines.length > 0 ? lines.join('\n') : 'No reported items';
}

async function removeItem(context: AppContext, id: string): Promise<void> {
  const photoIds = await runMatchingTransaction(context, 'exclusive', client =>
    unpublishFoundItems(client, [id], 'removed'),
  );
  await deletePhotos(context, photoIds);
}

async function banPoster(context: AppContext, posterId: string): Promise<void> {
  const photoIds = await runMatchingTransaction(
    context,
    'exclusive',
    async client => {
      await insertBan(client, posterId, context.clock.now());
      const itemIds = await listPosterItemIds(client, posterId);
      await unpublishFoundItems(client, itemIds, 'removed');
      // Includes unattached photos, so that a post already in flight fails.
      return expireUserPhotos(client, posterId);
    },
  );
  await deletePhotos(context, photoIds);
}

/** Runs one command of the operator and returns its output. */
export async function runModerationCommand(
  context: AppContext,
  commandArguments: string[],
): Promise<string> {
  const parsedArguments = argumentsSchema.safeParse(commandArguments).data;
  if (!parsedArguments) {
    throw new Error(USAGE);
  }
  if (parsedArguments.length === 1) {
    return formatReportedItems(context);
  }

  const [command, id] = parsedArguments;
  const posterId = await getPosterId(context.pool, id);
  switch (command) {
    case 'dismiss':
      return `Reports dismissed: ${await dismissReports(context.pool, id)}`;
    case 'remove':
      await removeItem(context, id);
      return `Removed found item ${id}`;
    case 'ban':
      await banPoster(context, posterId);
      return `Banned user ${posterId} and removed their found items`;
  }
}
