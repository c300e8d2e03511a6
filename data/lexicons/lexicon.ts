/** Words that carry grammar only. */
// prettier-ignore
export const FUNCTION_CONCEPTS = [
  'filler', // Politeness, pronouns and auxiliaries that any request may contain: please, can you.
  'fileFiller', // Words that add no condition to a description of files: which, are, saved.
  'article', 'and', 'than', 'between',
  'that', // Introduces the content of a message or reminder.
  'from', 'to', 'in', 'at', 'of', 'for', 'with', 'about',
  'dative', // Marks a recipient or an object: "ko".
  'infinitive', // A filler that completes the subject of a reminder: the "karna" of "call karna".
  'objectPronoun', // The "her" of "tell her".
] as const;

type FunctionConcept = (typeof FUNCTION_CONCEPTS)[number];

type QuantityConcept =
  | 'number'
  | 'half'
  | 'quarter'
  | 'halfMore' // "saade teen" is 3.5.
  | 'quarterMore'
  | 'quarterLess'
  | 'decimalPoint'
  | 'ordinal' // A position in a list: second, last.
  | 'ordinalSuffix'
  | `${'kilo' | 'mega' | 'giga' | 'tera'}byte`
  | 'more'
  | 'less'
  | 'large'
  | 'small'
  | 'first' // The start of a result: the first one.
  | 'superlative'; // Makes `large`, `small`, `older` or `newer` an order: biggest, oldest.

// prettier-ignore
type TimeConcept =
  | 'monthName' | 'weekdayName'
  | 'second' | 'minute' | 'hour' | 'day' | 'week' | 'weekend' | 'month' | 'year'
  | 'fortnight' // Doubles `week`.
  | 'now' | 'today' | 'yesterday' | 'dayBeforeYesterday' | 'tomorrow' | 'dayAfterTomorrow' | 'recent'
  | 'this' | 'last' | 'past' | 'next' | 'ago' | 'later' | 'startOf'
  | 'since' | 'until' | 'before' | 'after' | 'older' | 'newer'
  | 'morning' | 'afternoon' | 'night' | 'noon' | 'midnight' | 'oclock' | 'minutesPast' | 'minutesTo'
  | 'halfTo'; // "halb sieben" is 6:30.

// prettier-ignore
type FileConcept =
  | 'image' | 'video' | 'audio' | 'document' | 'pdf' | 'archive' | 'app'
  | 'id_card' | 'passport' | 'licence' | 'bill' | 'resume'
  | 'downloads' | 'camera' | 'screenshots' | 'whatsapp' | 'telegram' | 'bluetooth' | 'documents'
  | 'sd_card' | 'usb' | 'internal'
  | 'file' | 'directory' | 'everything' | 'duplicate' | 'nearby' | 'trashBin'
  | 'singular' // A word for files that names one of them: photo, bill.
  | 'subtype' // A type word that means only some files of its type, which no filter selects: movies.
  | 'voice_note' | 'voice_memo' | 'call_recording' // With `music`, the AudioKinds of an `audio` word.
  | 'screen_recording' // The VideoKind of a `video` word.
  | 'selfie' // An `image` word that is matched as a name word or a photo label.
  | 'extension' // A type word that is also the start of its files' extension: png, xls.
  | 'word' | 'excel' | 'powerpoint' | 'zipFormat' | 'jpeg' | 'plainText'
  | 'byName' | 'byDate' | 'bySize' | 'byType'
  | 'sort' // Adds nothing to the order that another word states: sorted, descending.
  | 'named' // Introduces name words: called, containing.
  | 'topic' // A common subject of files, safe as a name word in a destructive request: wedding, electricity.
  | 'paperwork'; // A document that has no DocKind: certificate, statement.

// prettier-ignore
type FileVerbConcept =
  | 'find' | 'show' | 'open' | 'trash' | 'move' | 'copy' | 'zip' | 'extract' | 'convert' | 'compress' | 'share'
  | 'play' | 'summarise'
  | 'put' // Also takes its destination with `in`.
  | 'clean';

// prettier-ignore
type PhoneConcept =
  | 'device' | 'battery' | 'memory' | 'storage' | 'junk' | 'installedApp' | 'unused' | 'screen_time' | 'data_usage'
  | 'call' | 'message' | 'sms' | 'write' | 'tell' | 'signal'
  | 'alarm' | 'wake' | 'timer' | 'reminder' | 'remind' | 'create' | 'add'
  | 'music' | 'genre' | 'directions' | 'roadConditions'
  | 'usage' // Time spent: use the most.
  | 'fillLevel' // Full, left.
  | 'relative' // A kinship word.
  | 'start'; // Means "play" only beside a `music` word.

type ModifierConcept =
  | 'negation' // Negations and exceptions.
  | 'qualifier' // A condition that no filter represents: blurry, already.
  | 'recurring' // Daily. Alarms and reminders are set once.
  | 'every' // Means `recurring` before a day or a unit of time.
  | 'all'
  | 'subject' // A pronoun that makes the verb after it a statement: we delete.
  | 'tagQuestion' // A `negation` that only softens a request when it ends one: "dikhao na".
  | 'imprecise' // Harmless in a search, but a filter would select more than the word does: some, png.
  | 'subset' // Limits an action to some of the matches, which no filter selects: other, edited, half.
  | 'origin' // How the files came to the phone, which only a location approximates: received, taken.
  | 'also' // A filler that, beside a location, says that the files have a copy there.
  | 'destructiveMention' // A form of a destructive verb that is no command: deleted, moving.
  | 'deleted' // The `destructiveMention` of files that are in the trash.
  | 'restore' // The `qualifier` that asks for them back.
  | 'anaphor' // Refers to the previous result: them, ones.
  | 'only'
  | 'question'
  | 'which' // A relative pronoun that means `question` at the start of a request.
  | 'factQuestion' // Asks for something that a document states: when, amount.
  | 'polite' // Makes a question a request.
  | 'manage' // A verb that the app does not serve: cancel, snooze, edit.
  | 'off' // A particle that means `manage` at the end of a request.
  | 'unserved'; // A subject that the app does not serve: weather, taxi.

export type Concept =
  FunctionConcept | QuantityConcept | TimeConcept | FileConcept | FileVerbConcept | PhoneConcept | ModifierConcept;

/**
 * Comma-separated phrases, compared without case and accents. `(a|b|)` lists alternatives, `stem*` takes any ending,
 * and `*head` ends a compound. A phrase may be listed under several concepts. `trash` and `move` take no `stem*`,
 * because an ending can negate the verb.
 */
export type PhraseList = string;

export type Vocabulary = Partial<Record<Concept, PhraseList>>;

export interface Lexicon {
  /** A letter of the script. The lexicon is indexed when a request first contains one. */
  script: RegExp;
  /** `verb-final` languages have postpositions. `mixed` ones have prepositions and may end with the verb. */
  wordOrder: 'verb-first' | 'verb-final' | 'mixed';
  /** An hour without a part of the day is read on the 24-hour clock. */
  uses24HourClock?: boolean;
  /** What people type in place of a character of `words`. Each phrase is listed in both spellings. */
  substitutions?: Record<string, string>;
  words: Vocabulary;
  /** Case endings that follow a `stem*`. */
  endings?: Vocabulary;
  /** Semicolon-separated groups, each a value followed by a PhraseList. */
  numbers: string;
  /** Like `numbers`, for positions in a list. A negative value counts from the end. */
  ordinals?: string;
  /** Semicolon-separated PhraseLists, from January. */
  months: string;
  /** Semicolon-separated PhraseLists, from Sunday. */
  weekdays?: string;
}

export const LATIN_SCRIPT = /[a-z]/;
export const DEVANAGARI_SCRIPT = /[\u0900-\u097f]/;
