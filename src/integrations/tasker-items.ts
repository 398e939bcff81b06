import type { IntegrationItem } from '../model/integration';
import type { Tasker } from '../services/launcher';
import { type ItemSnapshot, mergeItems } from './item-list';

export async function fetchTaskerItems(tasker: Tasker): Promise<ItemSnapshot> {
  const items = (await tasker.listTasks()).map(
    ({ name, projectName }): IntegrationItem => ({
      id: `task:${name}`,
      kind: 'task',
      title: name,
      detail: projectName ?? undefined,
    }),
  );
  return { items: mergeItems(items), isTruncated: false };
}
