/** From January on. A month is also known by its first three or more letters. */
export const MONTH_NAMES = [
  'January, enero, janeiro, janvier, Januar, Jänner, gennaio, styczeń, stycznia, январь, января, січень, січня, Ocak',
  'February, febrero, fevereiro, février, febbraio, luty, lutego, февраль, февраля, лютий, лютого, Şubat',
  'March, marzo, março, mars, März, Mrz, marzec, marca, март, марта, березень, березня, Mart',
  'April, abril, avril, aprile, kwiecień, kwietnia, апрель, апреля, квітень, квітня, Nisan',
  'May, mayo, maio, mai, maggio, maj, maja, май, мая, травень, травня, Mayıs',
  'June, junio, junho, juin, Juni, giugno, czerwiec, czerwca, июнь, июня, червень, червня, Haziran',
  'July, julio, julho, juillet, Juli, luglio, lipiec, lipca, июль, июля, липень, липня, Temmuz',
  'August, agosto, août, sierpień, sierpnia, август, августа, серпень, серпня, Ağustos',
  `September, septiembre, setiembre, setembro, septembre, settembre, wrzesień, września, сентябрь, сентября, вересень,
    вересня, Eylül`,
  `October, octubre, outubro, octobre, Oktober, ottobre, październik, października, октябрь, октября, жовтень, жовтня,
    Ekim`,
  'November, noviembre, novembro, novembre, listopad, listopada, ноябрь, ноября, листопад, листопада, Kasım',
  `December, diciembre, dezembro, décembre, Dezember, dicembre, grudzień, grudnia, декабрь, декабря, грудень, грудня,
    Aralık`,
];

/** As in the Polish `3 IV 1990`. */
export const ROMAN_MONTHS = 'I, II, III, IV, V, VI, VII, VIII, IX, X, XI, XII';

export const WEEKDAYS = `Monday, Tuesday, Wednesday, Thursday, Friday, Saturday, Sunday,
  lunes, martes, miércoles, jueves, viernes, sábado, domingo, segunda, terça, quarta, quinta, sexta, feira,
  lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche,
  Montag, Dienstag, Mittwoch, Donnerstag, Freitag, Samstag, Sonntag,
  lunedì, martedì, mercoledì, giovedì, venerdì, sabato, domenica,
  poniedziałek, wtorek, środa, czwartek, piątek, sobota, niedziela,
  понедельник, вторник, среда, четверг, пятница, суббота, воскресенье,
  понеділок, вівторок, середа, четвер, п’ятниця, субота, неділя,
  Pazartesi, Salı, Çarşamba, Perşembe, Cuma, Cumartesi, Pazar`;

/** Small words inside a date: `3rd of May`, `3 de mayo`, `1er mai`, `1990 г.` */
export const DATE_FILLERS = 'st, nd, rd, th, of, the, de, del, o, le, er, den, r, roku, г, года, р, року';

/** The year before the first of each Japanese era. */
export const ERAS: Record<string, number> = { 昭和: 1925, s: 1925, 平成: 1988, h: 1988, 令和: 2018, r: 2018 };
