const features = Object.values(import.meta.glob('./records/*.ts', { eager: true }));

/** A record's type, its name in the fixture, and everyone who may see it. */
export const RECORD_AUDIENCES = features.flatMap((feature) => feature.RECORD_AUDIENCES ?? []);

/** A record as above, one of its fields, and everyone who may see that field. */
export const FIELD_AUDIENCES = features.flatMap((feature) => feature.FIELD_AUDIENCES ?? []);

/** Each takes the fixture, and resolves to further named records for it. */
export const RECORD_FACTORIES = features.flatMap(({ createRecords }) => createRecords ?? []);
