import type { Category } from '@safety/core/incidents/records';
import { v5 as createUuidV5 } from 'uuid';
import {
  DEFAULT_CATEGORIES,
  getDefaultCategoryId,
  type DefaultCategoryKey,
} from '../../incidents/categories';
import type { ImportContext } from '../importer';
import { getNameKey } from '../../formats/values/text';

/** The organization's categories, as they were when the import began. */
export class CategoryCatalog {
  readonly #byName: Map<string, Category>;
  readonly #byDefaultKey = new Map<DefaultCategoryKey, Category>();

  private constructor(
    private readonly categories: Category[],
    private readonly context: ImportContext,
  ) {
    this.#byName = new Map(categories.map((category) => [getNameKey(category.name), category]));
  }

  static async load(context: ImportContext): Promise<CategoryCatalog> {
    const { engine, orgId } = context;
    // Of two categories with one name the active one comes last, and so wins.
    const categories = await engine.database.runInOrgScope(orgId, ({ db }) =>
      db
        .selectFrom('categories')
        .selectAll()
        .where('orgId', '=', orgId)
        .orderBy('active')
        .orderBy('id')
        .execute(),
    );
    return new CategoryCatalog(categories, context);
  }

  findByName(name: string): Category | undefined {
    return this.#byName.get(name.toLowerCase()) ?? this.#byName.get(getNameKey(name));
  }

  getDefault(key: DefaultCategoryKey): Category {
    const category = this.#byDefaultKey.get(key) ?? this.#findDefault(key);
    this.#byDefaultKey.set(key, category);
    return category;
  }

  /** A category that is saved with its first incident. Null for a manager, because only admins add categories. */
  draftCategory(fields: Pick<Category, 'name' | 'definition'>): Category | null {
    const { orgId, isAdmin } = this.context;
    return isAdmin
      ? {
          ...fields,
          id: createUuidV5(Buffer.from(`imported category:${getNameKey(fields.name)}`), orgId),
          orgId,
          active: true,
        }
      : null;
  }

  #findDefault(key: DefaultCategoryKey): Category {
    const { orgId } = this.context;
    const id = getDefaultCategoryId(orgId, key);
    return (
      this.categories.find((category) => category.id === id) ?? {
        id,
        orgId,
        ...DEFAULT_CATEGORIES[key],
        active: true,
      }
    );
  }
}
