/** Headers for which a client's card has no field. */
export const OTHER_HEADERS = {
  /** What a program keeps for itself. */
  bookkeeping: `id, client id, customer id, contact id, reference id, square customer id, owner id, uuid,
    created, created at, created on, date created, updated at, added, date added, customer since, client since,
    creation source, instant profile, last visited, transaction count, lifetime spend, total spend, total sales,
    amount paid, points earned, appointments booked, classes booked, check ins, no shows, cancellations,
    no shows cancellations, online booking, credit card, bank, accepts marketing, accepts sms marketing,
    email subscription status, email unsubscribed, photo, file as, priority, private,
    sensitivity, initials, email display name, email type, email label, phone type, phone label, address type,
    address label, website type, website label`,
  /** What a program's forms ask of everyone, and a colorist's own sheet has only if it matters. */
  formField: `address, street, street address, address line, apartment suite, apt suite, area, city, state, region,
    country, country region, post code, postal code, zip, zip code, po box, formatted, extended address, gender,
    first visit, last visit`,
  /** Worth a note only where the value is not what everyone starts with. */
  flag: 'blocked, banned, labels, group membership',
  aside: 'business name, other name, nickname',
  /** Parts of a birth date in columns of their own. */
  birthMonth: 'birth month, birthday month, bday month, dob month, month of birth, mes de nacimiento, Geburtsmonat',
  birthYear: 'birth year, birthday year, bday year, dob year, year of birth, año de nacimiento, Geburtsjahr',
  /** Vagaro's `Day` and `Night` are phones, but only the values can tell. */
  maybePhone:
    'day, night, evening, home, work, number, número, Nummer, numer, номер, numara, contact info, contacto, contato, Kontakt, контакт, контакты',
};

/** A header with one of these is not the client's own name, phone or email. */
export const ASIDES = `emergency, spouse, husband, wife, partner, parent, mother, mom, child, kid, kids, daughter,
  assistant, manager, referred,
  refered, referral, stylist, staff, company, fax, pager, card, phonetic, emergencia, urgence, Notfall, emergenza,
  CPF, DNI, PESEL, факс, карта, карты, faks`;
export const JOINED_ASIDES = 'カナ, かな, フリガナ, ふりがな, 緊急, 担当, 비상, 담당';

/** A birthday, unless another column is one. */
export const ANNIVERSARIES = 'aniversario, anniversaire';

export const NO = 'no, n, false, não, non, nein, nie, нет, ні, hayır, いいえ, 아니요';

export const TOTALS = `total, totals, grand total, subtotal, sum, average, count, total count, total records, total rows,
  totales, total general, total geral, soma, totaux, somme, Summe, Gesamt, Gesamtsumme, insgesamt, Anzahl, Ergebnis,
  totale, razem, suma, łącznie, итого, итог, всего, разом, всього, усього, toplam, genel toplam,
  合計, 総計, 小計, 計, 합계, 총계, 소계`;

/** Words of a title over a list, or of a line under it, that are nobody's name. */
export const CAPTIONS = `clients, customers, contacts, report, export, exported, generated, printed,
  clientes, clientas, listado, clientèle, Kunden, Kundinnen, Kundenliste, Kundenkartei, clienti, elenco,
  klienci, klientki, klientów, клиенты, клиентов, список, клієнти, клієнтів, müşteriler, listesi`;
export const JOINED_CAPTIONS = 'client list, customer list, contact list, end of list, 顧客, 名簿, 一覧, 명단, 목록';

/** Totals that people are also called. */
export const NAMELIKE_TOTALS = 'sum, count, soma, suma, somme, 計';

/** What a group of clients is called. Like `CAPTIONS`, they are nobody's name. */
export const GROUPS = `active, inactive, archive, archived, lapsed, former, regulars, vip, vips, waitlist, waiting,
  blacklist, women, ladies, gents, kids, children,
  activos, activas, inactivos, inactivas, antiguos, antiguas, nuevos, nuevas, mujeres, hombres,
  ativos, ativas, inativos, inativas, antigos, antigas, mulheres, homens, crianças,
  actifs, actives, inactifs, inactives, anciens, anciennes, nouveaux, nouvelles, archives, femmes, hommes, enfants,
  aktiv, aktive, inaktiv, inaktive, ehemalige, Archiv, Stammkunden, Neukunden, Warteliste,
  attivi, attive, inattivi, inattive, archivio, nuovi, uomini, bambini,
  aktywni, aktywne, nieaktywni, nieaktywne, archiwum, kobiety, mężczyźni, dzieci,
  активные, неактивные, архив, новые, старые, бывшие, постоянные, женщины, мужчины, дети,
  активні, неактивні, архів, нові, колишні, постійні, жінки, чоловіки, діти,
  aktif, pasif, arşiv, kadınlar, erkekler, çocuklar, 新規, 休眠, 常連, 失客, 고객, 신규, 휴면, 단골,
  신규고객, 휴면고객, 단골고객, リスト, お客様リスト`;

/** These may stand in a title too, but alone some are names. */
export const TITLE_FILLERS = `my, our, all, the, of, and, no, not, non, old, new, past, previous, current, regular, other,
  lost, ex, list, number, continued, client, customer, de, di, mis, mes, meine, lista, liste, número, nombre, alte, neue,
  novos, novas, vecchi, nowi, stali, byli, мои, количество, eski, yeni, 관리`;
