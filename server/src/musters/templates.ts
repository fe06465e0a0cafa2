import { MAX_TEMPLATES, templateCommands } from '@safety/core/musters/template-commands';
import type { RequestTemplate } from '@safety/core/musters/records';
import { musterRefusals } from '@safety/core/musters/refusals';
import { canEditTemplate } from '@safety/core/musters/requests';
import { Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { handleCommand } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

async function findEditableTemplate(
  tx: Transaction,
  viewer: Viewer,
  id: string,
): Promise<RequestTemplate | undefined> {
  const template = await tx.get('requestTemplate', id);
  if (template && !canEditTemplate({ id: viewer.userId, role: viewer.role }, template))
    throw new Problem('forbidden', musterRefusals.othersTemplate);
  return template;
}

export const saveTemplate = handleCommand(templateCommands.saveTemplate, {
  async run(tx, { viewer, params: { id }, body }) {
    const existing = await findEditableTemplate(tx, viewer, id);
    if (!existing && (await tx.find('requestTemplate')).length >= MAX_TEMPLATES)
      throw new Problem('conflict', musterRefusals.tooManyTemplates);
    tx.upsert('requestTemplate', { id, orgId: tx.orgId, createdBy: viewer.userId, ...existing, ...body });
  },
});

export const deleteTemplate = handleCommand(templateCommands.deleteTemplate, {
  async run(tx, { viewer, params }) {
    const template = await findEditableTemplate(tx, viewer, params.id);
    if (template) tx.remove('requestTemplate', template);
  },
});
