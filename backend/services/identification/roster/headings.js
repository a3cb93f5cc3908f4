import { splitSearchWords } from '@tich/domain/text';

// Headings are compared in lower case, without accents, spaces or punctuation, and must match
// whole: "SĐT phụ huynh" is then not a phone heading, and its numbers are never a member's.

const MAX_HEADING_LENGTH = 80;

const PERSON =
  '(?:hocsinh|hs|sinhvien|sv|hssv|hocvien|hv|nhanvien|nv|nhansu|canbo|cb|cbnv|giaovien|gv|thanhvien|tv|hoivien|benhnhan|bn|cudan|khachhang|kh|student|pupil|employee|staff|member|patient|resident|customer|participant|attendee)s?';
const RELATIVE =
  '(?:phuhuynh|phhs|ph|cha|me|bo|ba|(?:nguoi)?giamho|nguoithan|nguoilienhe|giadinh|khancap|parent|father|mother|guardian|emergency(?:contact)?)s?';
const NAME = '(?:ho(?:va)?ten|tendaydu|(?:full)?names?)';
const MOBILE = '(?:(?:so)?(?:dienthoai|dt)?didong|dtdd|(?:mobile|cell)(?:phone)?(?:number|no)?)';
const PHONE = `(?:${MOBILE}|(?:sdt|(?:so)?(?:dienthoai|dt))(?:lienhe|lienlac)?|(?:phone|telephone|tel)(?:number|no)?|contact(?:number|no))`;
const CODE = '(?:ma(?:so|dinhdanh)?|code|id)';

const createPattern = (...alternatives) => new RegExp(`^(?:${alternatives.join('|')})$`);
const qualifyByPerson = (noun) => `${noun}(?:(?:cua|of)?${PERSON}|canhan)|${PERSON}${noun}`;

/** In order of preference: of two columns for one field, the one that matches earlier is used. */
const HEADING_RULES = [
  { field: 'fullName', pattern: createPattern(qualifyByPerson(`(?:${NAME}|ten)`)) },
  { field: 'fullName', pattern: createPattern(NAME) },
  { field: 'fullName', pattern: createPattern(PERSON) },
  {
    field: 'familyName',
    pattern: createPattern('ho(?:(?:va)?(?:ten|chu)?(?:dem|lot))?', '(?:last|family|sur)name'),
  },
  { field: 'middleName', pattern: createPattern('(?:ten|chu)?(?:dem|lot)', 'middlenames?') },
  { field: 'givenName', pattern: createPattern('ten', '(?:first|given)name') },
  { field: 'phone', pattern: createPattern(qualifyByPerson(PHONE)), namesPerson: true },
  { field: 'phone', pattern: createPattern(MOBILE) },
  { field: 'phone', pattern: createPattern(PHONE) },
  {
    field: 'memberCode',
    pattern: createPattern(qualifyByPerson(CODE), `${PERSON}(?:number|no)`, 'ms?(?:hs|sv|hv|nv)'),
  },
  { field: 'memberCode', pattern: createPattern(CODE, 'sobaodanh|sbd') },
];

const RELATIVE_PATTERN = createPattern(
  `(?:thongtin|${NAME}|ten)?(?:cua)?(?:${RELATIVE}(?:hoac|or)?){1,3}(?:${PERSON}|${NAME}|info(?:rmation)?|details)?`,
);

function normalizeHeading(text = '') {
  // Without its accent, the family name Hồ would read as the heading Họ.
  if (text.length > MAX_HEADING_LENGTH || text.toLowerCase() === 'hồ') return '';
  return splitSearchWords(text)
    .join('')
    .replace(/(?:neuco|(?:khong)?batbuoc|optional|required)$/, '');
}

/** Returns `{ field, rank, namesPerson }` if `text` heads a column that rosters use, or null. */
export function classifyHeading(text) {
  const heading = normalizeHeading(text);
  const rank = HEADING_RULES.findIndex(({ pattern }) => pattern.test(heading));
  return rank < 0 ? null : { ...HEADING_RULES[rank], rank };
}

/** Whether `text` heads a relative's name, or a group of columns about a relative. */
export function isRelativeHeading(text) {
  return RELATIVE_PATTERN.test(normalizeHeading(text));
}

/** Counts the distinct fields that the cells of `row` head. */
export function countHeadings(row) {
  return new Set(row.flatMap((cell) => classifyHeading(cell)?.field ?? [])).size;
}
