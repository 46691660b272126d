import type { Id } from '@bedside/clinical/fields';
import type { InputOf } from '@bedside/contract/endpoint';
import type { UnitFields, UnitSettings, updateUnit } from '@bedside/contract/facility';
import type { CallerContext } from '../../context.ts';
import { Problem } from '../../problem.ts';
import { audit } from '../audit/audit.ts';
import { sendToPrinter } from '../labels/printer.ts';
import { lockFacility } from './queries.ts';
import { createUnit, hintUnits } from './set-up.ts';

const TEST_LABEL_ZPL = '^XA^FO30,30^A0N,36,36^FDBedside test label^FS^XZ\n';

export function listUnitSettings({ db, caller }: CallerContext): Promise<UnitSettings[]> {
  return db
    .selectFrom('units')
    .select(['id', 'name', 'externalId', 'printerAddress', 'version'])
    .where('facilityId', '=', caller.facility.id)
    .orderBy('name')
    .execute();
}

async function lockUnits(ctx: CallerContext): Promise<UnitSettings[]> {
  await lockFacility(ctx, ctx.caller.facility.id);
  return listUnitSettings(ctx);
}

function requireUniqueUnit({ name, externalId }: UnitFields, otherUnits: UnitSettings[]): void {
  for (const other of otherUnits) {
    if (other.name.toLowerCase() === name.toLowerCase()) {
      throw new Problem('conflict', `There is already a unit called ${other.name}.`);
    }
    if (externalId !== null && other.externalId === externalId) {
      throw new Problem('conflict', `${other.name} already has this hospital location.`);
    }
  }
}

export async function saveNewUnit(ctx: CallerContext, fields: UnitFields): Promise<Id> {
  requireUniqueUnit(fields, await lockUnits(ctx));
  const unitId = await createUnit(ctx, ctx.caller.facility.id, fields);
  await audit(ctx, { action: 'add-unit', unitId, detail: fields });
  return unitId;
}

export async function saveExistingUnit(
  ctx: CallerContext,
  { unitId, version, ...fields }: InputOf<typeof updateUnit>,
): Promise<void> {
  const units = await lockUnits(ctx);
  if (units.find(({ id }) => id === unitId)?.version !== version) {
    throw new Problem('conflict', 'Someone else has just changed this unit. Go back and open it again.');
  }
  requireUniqueUnit(
    fields,
    units.filter(({ id }) => id !== unitId),
  );
  await ctx.db
    .updateTable('units')
    .set({ ...fields, version: version + 1 })
    .where('id', '=', unitId)
    .execute();
  await audit(ctx, { action: 'update-unit', unitId, detail: fields });
  hintUnits(ctx, ctx.caller.facility.id);
}

export async function sendTestLabel(ctx: CallerContext, unitId: Id): Promise<void> {
  const address = (await listUnitSettings(ctx)).find(({ id }) => id === unitId)?.printerAddress;
  if (!address) throw new Problem('invalid', "Save the printer's address first.");
  await sendToPrinter(address, TEST_LABEL_ZPL);
}
