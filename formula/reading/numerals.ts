/** A half that adds to the number before it with no "and" between. */
export const AND_A_HALF = 'buçuk';

/** Numbers as dictation spells them. Those in between are sums, as in "thirty five" and "one and a half". */
export const NUMERALS: [number, string][] = [
  [
    0.5,
    `half, a half, one half, medio, media, meio, meia, demi, demie, un demi, une demi, halbe, eine halbe, mezzo, mezza,
      pół, половиной, yarım, ${AND_A_HALF}`,
  ],
  [1, 'one, un, uno, una, um, uma, une, ein, eins, eine, jeden, jedna, jednego, один, одна, одному, одного, bir'],
  [1.5, 'anderthalb, eineinhalb, półtora, полтора, полторы, полутора, півтора'],
  [2, 'two, dos, dois, duas, deux, zwei, due, dwa, dwie, dwóch, два, две, двум, дві, двох, iki'],
  [3, 'three, tres, trois, drei, tre, trzy, trzech, три, трём, трьох, üç'],
  [4, 'four, cuatro, quatro, quatre, vier, quattro, cztery, четыре, чотири, dört'],
  [5, "five, cinco, cinq, fünf, cinque, pięć, пять, п'ять, beş"],
  [6, 'six, seis, sechs, sei, sześć, шесть, шість, altı'],
  [7, 'seven, siete, sete, sept, sieben, sette, siedem, семь, сім, yedi'],
  [8, 'eight, ocho, oito, huit, acht, otto, osiem, восемь, вісім, sekiz'],
  [9, "nine, nueve, nove, neuf, neun, dziewięć, девять, дев'ять, dokuz"],
  [10, 'ten, diez, dez, dix, zehn, dieci, dziesięć, десять'],
  [12, 'twelve, doce, doze, douze, zwölf, dodici, dwanaście, двенадцать, дванадцять, on iki'],
  [13, 'thirteen, trece, treze, treize, dreizehn, tredici, trzynaście, тринадцать, тринадцять, on üç'],
  [15, "fifteen, quince, quinze, fünfzehn, quindici, piętnaście, пятнадцать, п'ятнадцять, on beş"],
  [20, 'twenty, veinte, vinte, vingt, zwanzig, venti, dwadzieścia, двадцать, двадцять, yirmi'],
  [25, 'veinticinco, fünfundzwanzig, venticinque'],
  [30, 'thirty, treinta, trinta, trente, dreißig, trenta, trzydzieści, тридцать, тридцять, otuz'],
  [35, 'fünfunddreißig, trentacinque'],
  [40, 'forty, cuarenta, quarenta, quarante, vierzig, quaranta, czterdzieści, сорок, kırk'],
  [45, 'fünfundvierzig, quarantacinque'],
  [50, "fifty, cincuenta, cinquenta, cinquante, fünfzig, cinquanta, pięćdziesiąt, пятьдесят, п'ятдесят, elli"],
  [60, 'sixty, sesenta, sessenta, soixante, sechzig, sessanta, sześćdziesiąt, шестьдесят, шістдесят, altmış'],
  [70, 'seventy, setenta, siebzig, settanta, siedemdziesiąt, семьдесят, сімдесят, yetmiş'],
  [80, 'eighty, ochenta, oitenta, achtzig, ottanta, osiemdziesiąt, восемьдесят, вісімдесят, seksen'],
  [90, "ninety, noventa, neunzig, novanta, dziewięćdziesiąt, девяносто, дев'яносто, doksan"],
  [100, 'hundred, a hundred, one hundred, cien, ciento, cem, cento, cent, hundert, sto, сто, yüz'],
  // Known only so that the number which ends them is not read alone.
  [NaN, 'on bir, on dört, on altı, on yedi, on sekiz, on dokuz, thousand, mil, mille'],
  [200, 'doscientos, duzentos, dwieście, двести, двісті'],
  [300, 'trescientos, trezentos, trzysta, триста'],
];
