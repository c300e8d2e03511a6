/** Each entry holds the names under which one relative is asked for or saved, separated by spaces. */
export const KINSHIP_TERMS: Record<string, string> = {
  mother: `mom mum mommy mummy mumma mamma momma mother mam ma maa mummi mammi amma ammi aai mataji mama mami mutter mutti
    maman mère madre mamá mãe moeder matka ibu माँ मम्मी मम्मा मॉम माता माताजी अम्मा अम्मी आई মা అమ్మ அம்மா મમ્મી امی ಅಮ್ಮ
    അമ്മ ਮੰਮੀ ਮਾਂ ମା ବୋଉ`,
  father: `dad daddy father papa pappa pitaji abba abbu appa baba bapu vater vati papi père padre pai babbo vader tata
    ojciec ayah bapak पापा डैड डैडी पिता पिताजी अब्बा अब्बू बाबा বাবা నాన్న அப்பா પપ્પા ابو ಅಪ್ಪ അച്ഛൻ ਪਾਪਾ ବାପା`,
  brother: `brother bro bhai bhaiya bhaiyya bhaiyaa bruder frère frérot hermano irmão fratello broer brat भाई भैया भइया
    भाऊ ভাই అన్నయ్య அண்ணன் ભાઈ بھائی ಅಣ್ಣ ചേട്ടൻ ਭਰਾ ଭାଇ`,
  sister: `sister sis didi behen bahan behan akka schwester sœur hermana irmã sorella zus siostra दीदी बहन ताई দিদি বোন
    అక్క அக்கா બહેન بہن ಅಕ್ಕ ചേച്ചി ਭੈਣ ଭଉଣୀ`,
  wife: 'wife wifey biwi patni ehefrau frau femme épouse esposa moglie vrouw żona istri पत्नी बीवी वाइफ़ बायको',
  husband: 'husband hubby pati ehemann mann mari époux esposo marido marito mąż suami पति हसबैंड नवरा',
  son: 'son beta sohn fils hijo filho figlio zoon syn बेटा बेटे',
  daughter: 'daughter beti tochter fille hija filha figlia dochter córka बेटी',
  grandmother: `grandma granny grandmother grandmom nana oma omi großmutter mamie mémé grandmère abuela nonna babcia nenek
    dadi nani दादी नानी आजी`,
  grandfather: `grandpa grandad granddad grandfather opa opi großvater papy pépé grandpère abuelo nonno dziadek kakek dada
    dadaji nanaji दादा दादाजी नाना नानाजी आजोबा`,
  home: 'home ghar zuhause daheim maison casa thuis rumah घर',
};

/**
 * Terms that name different relatives in different languages or families: "mama" is a mother in German and an uncle in
 * Hindi, and "dadi" is not "nani". Such a term only suggests a contact that is saved under another term.
 */
export const AMBIGUOUS_KINSHIP_TERMS = `mama mami baba nana dada dadaji nanaji dadi nani tata बाबा दादी नानी दादा दादाजी नाना
  नानाजी`;

/** Possessives and titles, which a request puts before a saved name. */
export const NAME_PREFIXES = `my our the mr mrs ms dr mera meri mere apni apne मेरा मेरी मेरे अपनी अपने mein meine meinen
  meinem meiner herr herrn frau ma mon mes monsieur madame mi minha meu mia mio mijn`;

/** Honorifics that follow a name. */
export const NAME_SUFFIXES = 'ji sahab saab sir madam जी साहब';
