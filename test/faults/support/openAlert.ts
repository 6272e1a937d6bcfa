import type { Field } from "@fencerow/core/records/field";
import type { TestServer } from "@fencerow/server/test/server";

/** A medium alert and the field's badge, as detection would leave them. */
export const openAlert = async (server: TestServer, field: Field) => {
  const { rows } = await server.context.pool.query(
    `with badge as (update fields set health_status = 'alert' where id = $2)
     insert into alerts (id, farm_id, field_id, zone, image_date, baseline_date, area_ha, whole_field, index_drop, severity, status, created_at, edited_at)
     values (gen_random_uuid(), $1, $2, $3, current_date, current_date - 5, 0.5, false, 0.18, 'medium', 'open', now(), now())
     returning id`,
    [field.farmId, field.id, field.boundary],
  );
  return rows[0].id as string;
};
