/** A day such as "2027-06-10", the same in every time zone. */
export type CalendarDate = string;
/** A moment in ISO 8601, in UTC. */
export type Timestamp = string;

export const PLACE_KINDS = ['city', 'church', 'gym', 'cafe', 'other'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const CONNECT_TYPES = ['visit', 'call', 'video', 'message', 'other'] as const;
export type ConnectType = (typeof CONNECT_TYPES)[number];

export interface Named {
  id: string;
  name: string;
}

export interface BirthdayFields {
  birthdayMonth: number | null;
  birthdayDay: number | null;
  birthdayYear: number | null;
}

export interface Person extends Named, BirthdayFields {
  phone: string | null;
  /** A file name in the app's photo folder. */
  photoUri: string | null;
  inCircle: boolean;
  rhythmDays: number | null;
  addedToCircleAt: CalendarDate | null;
  lastConnectAt: CalendarDate | null;
  contactId: string | null;
  createdAt: Timestamp;
}

/** What a list shows of a person. */
export interface PersonSummary extends Named {
  photoUri: string | null;
  detail: string | null;
}

export interface CircleMember extends Named, BirthdayFields {
  photoUri: string | null;
  rhythmDays: number;
  addedToCircleAt: CalendarDate;
  lastConnectAt: CalendarDate | null;
}

export interface Detail {
  id: string;
  text: string;
}

export interface Note {
  id: string;
  personId: string;
  body: string;
  createdAt: Timestamp;
}

export interface GiftIdea {
  id: string;
  text: string;
  done: boolean;
}

export interface Connect {
  id: string;
  type: ConnectType;
  occurredOn: CalendarDate;
  stuck: string;
}

export interface Place extends Named {
  kind: PlaceKind;
}

export interface Gathering extends Named {
  placeId: string | null;
  placeName: string | null;
  startedAt: Timestamp;
  endedAt: Timestamp | null;
}

export interface MyCard {
  name: string;
  phone: string;
  email: string;
}

/** The two fields of Quick Capture. */
export interface Words {
  name: string;
  detail: string;
}

/** A place as it was picked. With no id it is new, and is made only when something is saved there. */
export interface PlaceChoice {
  id: string | null;
  name: string;
}

export interface Meeting {
  personId: string;
  /** Null only where `undatedDays` stands in for it. */
  day: CalendarDate | null;
  /** Puts meetings in order. It is the real time of the meeting only if `isTimed`. */
  metAt: Timestamp;
  isTimed: boolean;
  gatheringId: string | null;
  placeId: string | null;
  /** Days at the place that format 1 counted without keeping their dates. */
  undatedDays: number;
}
