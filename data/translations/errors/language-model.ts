import type { Catalog } from '@/data/translations/catalog';

export const LANGUAGE_MODEL_ERRORS = {
  prompt_too_long: {
    en: 'That is more than the AI can read at once. Try a shorter request.',
    hi: 'AI एक बार में इतना नहीं पढ़ सकता। छोटा सवाल पूछकर देखें।',
    de: 'So viel kann die KI nicht auf einmal lesen. Versuche eine kürzere Anfrage.',
    fr: 'L’IA ne peut pas lire autant à la fois. Essayez une demande plus courte.',
  },
  reply_invalid: {
    en: 'The AI gave no usable reply. Try again, or put it another way.',
    hi: 'AI ने काम का जवाब नहीं दिया। फिर कोशिश करें या दूसरे शब्दों में पूछें।',
    de: 'Die KI hat keine brauchbare Antwort gegeben. Versuche es noch einmal oder formuliere anders.',
    fr: 'L’IA n’a pas donné de réponse utilisable. Réessayez ou reformulez.',
  },
  content_empty: {
    en: '“{{name}}” holds no text to summarise.',
    hi: '“{{name}}” में सारांश बनाने लायक टेक्स्ट नहीं है।',
    de: '„{{name}}“ enthält keinen Text zum Zusammenfassen.',
    fr: '«\u00a0{{name}}\u00a0» ne contient aucun texte à résumer.',
  },
} as const satisfies Catalog;
