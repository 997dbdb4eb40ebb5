declare module 'double-metaphone' {
  export default function doubleMetaphone(word: string): [primary: string, alternative: string];
}
