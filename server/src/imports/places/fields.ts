import { createField, type Fields } from '../../formats/sheets/columns';
import { POSITION_FIELDS } from '../../formats/sheets/position-fields';
import { isCoordinatePair, isDegrees } from '../../formats/values/position';
import { isWords } from '../../formats/values/text';

/** Any header but those of the other fields, and the styling that KML and GPX give a place. */
const ANY_NAME_HEADER =
  /^(?!.*\b(?:desc\w*|notes?|comments?|cmt|remarks|type|category|lat\w*|lon\w*|lng|x|y|sym|time\w*|style|icon|stroke|fill)\b)./;

export const TEXT_FIELDS = {
  name: {
    ...createField(
      'Name',
      'title',
      'label',
      'nom',
      'nombre',
      'الاسم',
      'site name',
      'place name',
      'location name',
      'facility name',
      'site',
      'place',
      /\b(?:name|nom|nombre)\b/,
      ANY_NAME_HEADER,
    ),
    tags: ['#loc+name'],
    acceptsValue: (text, { words }) =>
      /name|nom|site/.test(words) ||
      (isWords(text) && !isCoordinatePair(text) && !isDegrees(text, 'longitude')),
  },
  note: createField(
    'Description',
    'desc',
    'notes',
    'note',
    'comments',
    'comment',
    'cmt',
    'descripción',
    'الوصف',
  ),
  type: createField('Type', 'category', 'tipo', 'النوع'),
} satisfies Fields;
export type TextField = keyof typeof TEXT_FIELDS;

export const PLACE_FIELDS = { ...TEXT_FIELDS, ...POSITION_FIELDS };
