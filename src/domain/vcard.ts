import type { MyCard } from './model';

const escape = (text: string): string => text.replace(/[\\,;]/g, '\\$&');

/** vCard 3.0 from a card whose fields are single lines. Lines are not folded: scanners read those badly. */
export function toVCard({ name, phone, email }: MyCard, storeUrl: string): string {
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    // A name is one free field, so all of it stands as the given name.
    `N:;${escape(name)};;;`,
    // FN has no parts, so every parser reads a bare semicolon in it, while some show an escaped one as typed.
    `FN:${escape(name).replaceAll('\\;', ';')}`,
    phone && `TEL;TYPE=CELL:${phone}`,
    email && `EMAIL;TYPE=INTERNET:${escape(email)}`,
    `URL:${storeUrl}`,
    'END:VCARD',
  ];
  return lines.filter(Boolean).join('\r\n') + '\r\n';
}
