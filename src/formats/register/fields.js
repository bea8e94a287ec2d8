// The columns of a register. `header` is what an export writes, `label` is what
// the column picker shows, and `patterns` match other spellings of the header,
// most certain first, once parseHeader has reduced it to letters and digits.
import { MEASUREMENT_KINDS } from '../../domain/measurementKinds';
import { VISUAL_QUESTIONS } from '../../domain/visualQuestions';

export const getLimitKey = kind => `${kind}Limit`;
export const getAnswerKey = questionCode => `visual_${questionCode}`;

const ASSET = '(asset|appliance|app|item|equipment|equip)';
const NUMBER = '(id|idno|idnumber|no|nr|num|number|ref|code|tag)';
const INSTRUMENT = '(instrument|testinstrument|pattester|meter)';
const PERIOD = '(period|interval|frequency|freq)';
const VERDICT = '(result|status|outcome|(result|status)?(pass(or)?fail|pf))';

function defineField(key, header, label, spellings = []) {
  const patterns = spellings.map(spelling => new RegExp(`^(${spelling})$`));
  return { key, header, label, patterns };
}

function defineMeasurementFields(kind, name, unit, spellings) {
  const { label, bound } = MEASUREMENT_KINDS[kind];
  const stem = `(${spellings.join('|')})(test)?`;
  const resultField = defineField(
    kind,
    unit ? `${name} (${unit})` : name,
    `${label} result`,
    [`${stem}(${VERDICT}|reading|value|measured)?\\d?`],
  );
  const limitField = defineField(
    getLimitKey(kind),
    `${name} Limit (${unit})`,
    `${label} limit`,
    [`${stem}(pass)?(limit|threshold)`],
  );
  return bound ? [resultField, limitField] : [resultField];
}

/** In the order of an export's columns. */
export const FIELDS = [
  defineField('customerName', 'Client Name', 'Customer', [
    '(client|customer)(name)?',
    'company(name)?',
  ]),
  defineField('siteName', 'Site Name', 'Site', [
    'site',
    '(premises|building)(name)?',
  ]),
  defineField('locationName', 'Location Name', 'Location', [
    `${ASSET}?(location|locn?)(name)?`,
    '(room|area)(name)?',
  ]),
  defineField('applianceId', 'Asset Id', 'Appliance ID', [
    `(asset|appliance)${NUMBER}`,
    `(${ASSET}|pat|label|tag|barcode)${NUMBER}|barcode|tag`,
    'id|idno|idnumber',
  ]),
  defineField('description', 'Asset Description', 'Description', [
    `${ASSET}?(description|desc)`,
    `${ASSET}(name|type)`,
    ASSET,
  ]),
  defineField('testDate', 'Test Date', 'Test date', [
    '(last)?(full)?(test|tested|inspection)date',
    'date(of)?(last)?(test|tested)?',
    'lasttest|lasttested|testedon|testedat|(test)?date(and)?time',
  ]),
  defineField('outcome', 'Pass/Fail', 'Pass or Fail', [
    `(overall|final|last|pat)?(test)?${VERDICT}`,
    'overall|passedfailed|passed',
  ]),
  defineField('testType', 'Asset Class', 'Class', [
    `(${ASSET}|protection|safety|insulation|test)?class`,
  ]),
  defineField('visualStatus', 'Visual Check', 'Visual check', [
    `visual(check|inspection|test)?${VERDICT}?`,
  ]),
  defineField('electricalStatus', 'Electrical Test', 'Electrical test', [
    `electrical(test)?${VERDICT}?`,
  ]),
  ...defineMeasurementFields('earthBond', 'Earth Bond', 'Ohm', [
    '(protective)?earth(bond|bonding|continuity|cont)?(resistance)?',
    'continuity|bond|rpe',
  ]),
  ...defineMeasurementFields('insulation', 'Insulation', 'MOhm', [
    '(insulation|insul|ins)(resistance|res)?',
    'ir|riso|rins',
  ]),
  defineField(
    'testVoltage',
    'Insulation Test Voltage (V)',
    'Insulation test voltage',
    ['(insulation|ins|ir)(test)?voltage', 'testvoltage'],
  ),
  ...defineMeasurementFields('substituteLeakage', 'Substitute Leakage', 'mA', [
    '(substitute|sub|alternative|alt|earth)?(leakage|leak)(current)?',
    'isub|iea',
  ]),
  ...defineMeasurementFields('touchCurrent', 'Touch Current', 'mA', [
    'touch(leakage|leak)?(current)?',
  ]),
  ...defineMeasurementFields('polarity', 'Polarity', null, [
    '(lead|iec)?polarity(check)?',
  ]),
  ...defineMeasurementFields('prcdTrip1x', 'RCD Trip 1x', 'ms', [
    '(p?rcd|p?rcdtrip|trip)(time)?(at)?(1x|x1)(trip)?(time)?',
    'p?rcdtrip(time)?(?!\\d)|triptime(?!\\d)',
  ]),
  ...defineMeasurementFields('prcdTrip5x', 'RCD Trip 5x', 'ms', [
    '(p?rcd|p?rcdtrip|trip)(time)?(at)?(5x|x5)(trip)?(time)?',
  ]),
  defineField('retestMonths', 'Retest (Months)', 'Retest period', [
    `(electrical|full|combined)?(retest${PERIOD}?|test${PERIOD})`,
  ]),
  defineField(
    'visualRetestMonths',
    'Visual Retest (Months)',
    'Visual retest period',
    [`visual(retest${PERIOD}?|(inspection|check)?${PERIOD})`],
  ),
  defineField('repairCodes', 'Repair Codes', 'Repair codes', ['repaircode']),
  defineField('repairInfo', 'Repair Notes', 'Repair notes', [
    'repairs?(note|info|information|details)?',
  ]),
  defineField('chargeCode', 'Charge Code', 'Charge code'),
  defineField('notes', 'Test Notes', 'Test notes', [
    '(test)?(note|comment|remark)s?',
  ]),
  defineField('make', 'Asset Make', 'Make', [
    `${ASSET}?(make|manufacturer|brand)`,
  ]),
  defineField('model', 'Asset Model', 'Model', [`${ASSET}?model${NUMBER}?`]),
  defineField('serial', 'Asset Serial', 'Serial number', [
    `${ASSET}?serial${NUMBER}?`,
    'sn',
  ]),
  defineField('fuseA', 'Fuse (A)', 'Fuse', ['(plug)?fuse(rating|size)?']),
  defineField('pricePence', 'Price (GBP)', 'Price', ['(test)?(price|cost)']),
  defineField('applianceNotes', 'Asset Notes', 'Appliance notes', [
    `${ASSET}(note|comment)s?`,
  ]),
  defineField('cableLengthMetres', 'Cable Length (m)', 'Cable length', [
    '(cable|cord|lead|flex)length',
  ]),
  defineField('cableAreaMm2', 'Cable Area (mm2)', 'Cable size', [
    '(cable|cord|lead|flex|conductor)(area|size|csa)',
    'csa',
  ]),
  defineField('engineerName', 'Person', 'Tested by', [
    '(test)?(engineer|operator|operative|technician|inspector|user|tester)(name)?',
    '(tested|inspected)by',
  ]),
  defineField('instrumentName', 'Instrument', 'Instrument', [
    `${INSTRUMENT}(name|model|used)?`,
    'testermodel',
  ]),
  defineField(
    'instrumentSerial',
    'Instrument Serial',
    'Instrument serial number',
    [`(${INSTRUMENT}|tester)(serial${NUMBER}?|sn)`],
  ),
  defineField('calibrationDate', 'Calibration Date', 'Calibration date', [
    `${INSTRUMENT}?(last)?((calibration|cal)date|calibrated(on)?)`,
  ]),
  defineField('calibrationDueDate', 'Calibration Due', 'Calibration due', [
    `${INSTRUMENT}?(calibration|cal)due(date)?`,
  ]),
  ...VISUAL_QUESTIONS.map(({ code, text }) =>
    defineField(getAnswerKey(code), `Visual: ${text}`, `Visual: ${text}`),
  ),
  defineField('utcOffset', 'Test Time Zone', 'Time zone', ['utcoffset']),
  defineField('source', 'Plugmark Source', 'Plugmark source'),
  defineField('statedFailure', 'Failure Stated By', 'Failure stated by'),
  defineField('reference', 'Test Reference', 'Test reference', [
    'test(ref|uuid|guid)',
  ]),
  defineField('testTime', 'Test Time', 'Test time', ['time(oftest|tested)?']),
  defineField('oldApplianceId', 'Old Asset Id', 'Previous appliance ID', [
    `(old|previous)${ASSET}?${NUMBER}`,
  ]),
];
