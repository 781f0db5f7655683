import type { Unit, Zone } from '@/constants/trade';
import type { PlainKind, Share, WordKind } from './types';

// Lists are comma-separated and blind to case and accents. A closing * stands for any ending.

export const UNIT_WORDS: Record<Unit, string> = {
  g: `g, gr, grs, gm, gms, gram, grams, gramm, gramme, grammes, gramo, gramos, grama, gramas, grammi, grammo, gramy,
    gramów, г, гр, грам*, グラム, 그램, 그람`,
  ml: 'ml, mls, cc, millilit*, mililit*, мл, миллилитр*, мілілітр*, ミリリットル, ミリ, 밀리리터, 밀리, 미리',
  oz: 'oz, fl oz, fl. oz, ounce, ounces, onza, onzas, onça, onças, oncia, unze, unzen, uncj*, унц., унци*, унці*, ons, オンス, 온스',
};

export const MEASURE_WORDS = {
  percent: `%, %ig*, percent, per cent, pct, por ciento, por cento, pour cent, pourcent, prozent, per cento, percento,
    procent*, процент*, відсот*, パーセント, 퍼센트, 프로`,
  percentFirst: '%, yüzde',
  volumes: 'vol, vols, volum*, vl, вол, волюм*, об, объем*, ボリューム, 볼륨',
  minutes: "min, mins, mn, minut*, мин, минут*, хв, хвилин*, dk, dak, dakika, 分間, 分, 분간, 분, ', ′",
  hours: `h, hr, hrs, hour, hours, hora, horas, heure, heures, std, stunde, stunden, ora, ore, godz*, ч, час, часа, год,
    годин*, saat, 時間, 시간`,
  parts: `part, parts, parte, partes, parti, partie, parties, teil, teile, część, części, часть, части, частей, частин*,
    ölçü, kısım`,
  times: '倍, 배',
  to: 'to, a, para, pour, zu, do, к, до, 対, 대',
  and: 'and, y, e, et, und, i, и, і, с, з',
  point: 'point, punto, coma, ponto, vírgula, virgule, komma, virgola, przecinek, точка, запятая, кома, virgül, nokta',
  article: 'a, an, of an',
  /** Korean writes these onto the end of a word. */
  particle: '은, 는, 을, 를, 에, 에는, 로, 으로, 와, 과, 랑, 이랑, 하고',
};

/** Words that make one amount hold for several colors, by the side of it on which they stand. */
export const SHARE_WORDS: Record<Share, { before: string; after: string }> = {
  each: {
    before: 'je, jeweils, po, по, 各, 각, 각각',
    after: 'each, of each, de cada, cada, cada uno, de cada uno, cada um, de cada um, de chaque, chacun, ciascuno, 씩',
  },
  total: {
    before: 'total, totale, insgesamt, gesamt, razem, всего, итого, всього, toplam, 合計, 총',
    after: 'total, in total, in all, en total, no total, au total, in totale, insgesamt, gesamt',
  },
};

const ALL_OVER = 'all over, 全体, 전체';

export const ZONE_WORDS: Record<Zone, string> = {
  roots: `root, roots, regrowth, raíz, raíces, raízes, racine, racines, ansatz, radici, radice, ricrescita, odrost*,
    корни, корень, корінь, корені, коріння, dip, dipler, 根元, 根本, リタッチ, 新生部, 뿌리, ${ALL_OVER}`,
  mids: `mids, midlengths, mid-lengths, lengths, medios, largos, comprimento, longueurs, längen, lunghezze, długość,
    długości, длина, длину, длине, полотно, довжина, boy, boylar, 中間, 중간, ${ALL_OVER}`,
  ends: `ends, puntas, pontas, pointes, spitzen, punte, końce, końcówki, концы, кінці, кінчики, uçlar, 毛先, 모발끝, 모발 끝,
    ${ALL_OVER}`,
};

const NEGATIONS = `no, not, never, none, nor, without, instead, except, leave out, left out, out of,
  removed, forgot, dropped, replaced, swapped,
  don't, dont, didn't, didnt, doesn't, doesnt,
  can't, cant, cannot, won't, wont, shouldn't, isn't, wasn't, avoid*, skip*, omit*, stop, stopped, allerg*, alerg*,
  sin, ni, nunca, jamás, nada, evit*, en vez, en lugar, excepto, não, nem, sem, em vez, exceto, pas, sans, jamais, sauf,
  au lieu, nicht, nie, niemals, kein*, ohne, statt, anstatt, außer, non, mai, niente, senza, invece, tranne, nigdy, bez,
  zamiast, oprócz, unika*, не, нет, нельзя, никогда, без, вместо, кроме, аллерг*, ні, немає, ніколи, замість, крім,
  алерг*, değil, yok, asla, hayır, yerine, hariç, olmadan, alerji*, 禁止, 不可, 以外, 無し, 안, 말고, 금지, 대신, 없이, 제외`;

const HEDGES = `maybe, perhaps, probabl*, possibl*, prob, might, may, could, should, think, guess, unsure, consider*, try,
  tried, about, approx*, around, roughly, quizá, quizás, tal vez, a lo mejor, creo, probar, aprox*, unos, unas, talvez,
  provavelmente, acho, cerca, peut-être, peut être, essayer, environ, vielleicht, vllt, evtl, eventuell, wahrscheinlich,
  etwa, ungefähr, ca, circa, forse, magari, probabilmente, provare, może, chyba, ewentualnie, około, может, возможно,
  наверно*, вроде, кажется, попробовать, около, примерно, може, можливо, мабуть, спробувати, близько, приблизно, belki,
  nearly, almost, mostly, mainly, casi, quase, presque, quasi, prawie, почти, майже,
  galiba, sanırım, yaklaşık, 多分, 次回, 前回, 約, 아마, 아마도, 다음, 지난번, 약`;

/** What the colorist did with the color. */
const VERBS = `add, use, used, using, applied, mixing, redid, repeated, apliqué, aplicar, usar, usamos, utilicé,
  puse, mezclé, mezclar, usei, apliquei, passei, coloquei, misturei, misturar, fiz, j'ai, mis, utilisé, utiliser,
  appliqué, appliquer, mélanger, verwendet, benutzt, genommen, aufgetragen, auftragen, gemischt, mischen, ho usato, usato,
  usare, ho applicato, applicato, applicare, ho messo, messo, użył*, użyto, nałoż*, zmiesza*, нанесла, нанести, взял*, использова*,
  смеша*, використа*, зміша*, kullandım, uyguladım, 使用, 塗布, 사용, 도포`;

/** These two join shades only: the time of `added 10 min` is not the bowl's. */
const ADDITIONS = `added, adding, additional, añadí, añadir, agregué, agregar, además, adicionei, adicionar, acrescentei,
  ajouté, ajouter, dazu, zusätzlich, ho aggiunto, aggiunto, aggiungere, inoltre, dodał*, dodać, dodatkowo, добави*, ещё,
  додал*, додав, додати, ще, ekledim, ayrıca`;
const SEQUELS = `finally, lastly, later, afterwards, followed by, finalmente, enfin, anschließend, zum schluss, dopo, infine,
  następnie, далее, далі, ardından, 最後`;

export const WORDS: Record<WordKind, string> = {
  plus: `+, &, plus, and, with, w/, w, mixed with, y, con, más, e, com, mais, et, avec, und, mit, più, i, z, oraz, и, с,
    плюс, на, і, та, з, ve, ile, artı, と, プラス, 플러스, 더하기, 그리고, 와, 과, 하고, 에`,
  comma: '·, •, 、, ・, |, /',
  stop: '., ;, 。, !',
  then: `then, luego, después, depois, puis, ensuite, dann, danach, poi, potem, затем, потом, потім, sonra, その後,
    그다음`,
  filler: `of, for, at, on, in, the, @, de, del, do, da, por, durante, en, na, nas, du, d', à, pendant, sur, für, auf, di,
    per, su, przez, по, için, を, で, は, に, の, 1剤, 1液, 1제, 염모제, 동안, 을, 를, 로`,
  field: `time, processing time, process, processed, processing, leave, leave on, ratio, mix, mixed, mixing ratio,
    formula, brand, shade, amount, ${VERBS},
    tiempo, exposición, proporción, mezcla, dejar, tempo, pausa, proporção, deixar, temps, pause, pose, mélange,
    zeit, einwirkzeit, ewz, einwirken, verhältnis, im verhältnis, mischung, mischungsverhältnis, posa, rapporto,
    czas, proporcj*, время, выдержк*, пропорци*, соотношени*, час, витримк*, пропорці*, süre, bekleme, oran*,
    放置時間, 自然放置, 放置, 比率, 방치, 자연방치, 비율`,
  zone: [
    ...new Set(
      Object.values(ZONE_WORDS)
        .join()
        .split(/\s*,\s*/)
    ),
    `hairline, nape, temples, t-section, parting, underneath, nuca, sienes, nuque, tempes, nacken, schläfen, oberkopf,
    tempie, skronie, затылок, виски, макушка, потилиця, скроні`,
  ].join(', '),
  service: `toner, toning, gloss, glaze, highlights, lowlights, foils, balayage, root smudge, root shadow, root melt,
    retouch, touch up, touch-up, retoque, retouche, ritocco, тон, tinte, tinta, tintura, teinture, farba, краска, фарба, boya,
    matiz, matizar, mechas, tonalizante, patine, mèches, glossing, strähnen, tönung, tonalizzante, tonowanie, тонирование,
    тонировка, мелирование, осветление, тонування, освітлення, cila, トナー, 토너,
    toned, glossed, glazed, highlight, lowlight, babylights, root tap, smudge, money piece, face frame, pre-pig*, prepig*`,
  developer: `developer, dev, cream developer, peroxid*, ox, oxi, oxy, oxid*, oxyd*, oxig*, oxyg*, h2o2, activator,
    activador, activateur, aktivator, ativador, attivatore, aktywator*, processing solution, lotion, emulsion,
    emulsão, emulsione, emulsj*, revelador*, révélateur, rivelatore, agua oxigenada, entwickler, wasserstoff, ossigeno,
    ossidante, oksyd*, utleniacz*, woda, wody, woda utleniona, окс, оксид*, оксиг*, окисл*, окисн*, активатор*,
    эмульси*, емульсі*, oksidan*, welloxon, pro-oxide, diactivateur, オキシ, オキシダン, 2剤, 2液, 過水, 산화제, 2제`,
  noDeveloper: `no developer, no dev, without developer, no peroxide, sin oxidante, sin revelador, sin peróxido, sem ox,
    sem oxidante, sans oxydant, sans révélateur, ohne entwickler, ohne oxid*, senza ossigeno, senza ossidante,
    bez oksyd*, bez utleniacza, без оксид*, без окис*, oksidansız, オキシなし, 2剤なし, 산화제 없이, 산화제 없음`,
  equalParts: `equal parts, equal part, equal amounts, half and half, 50/50, partes iguales, partes iguais, parts égales,
    zu gleichen teilen, gleiche teile, parti uguali, równe części, po równo, w równych częściach, поровну,
    в равных частях, в равных долях, порівну, у рівних частинах, в рівних частинах, eşit oranda, eşit miktarda, 同量, 等量, 等倍, 동량`,
  product: `lightener, bleach, powder, clay, clear, booster, violet, blue, red, pink, purple, green, yellow, orange,
    silver, copper, gold, ash, decolorante, polvo, violeta, azul, rojo, descolorante, pó, poudre, décolorant*,
    blondierung, blondierpulver, polvere, rozjaśniacz*, puder, порош*, пудр*, корректор*, коректор*, açıcı, toz,
    special mix, blondor plex, bonder inside, ブリーチ, クリア, アッシュ, 탈색제, 클리어`,
  additive: `olaplex, wellaplex, fibreplex, fiberplex, smartbond, bondpro, b3, plex, bond builder, bonder, ph-bonder,
    k18, water, conditioner, олаплекс*, плекс*, オラプレックス, ファイバープレックス, プレックス, 올라플렉스, 플렉스`,
  additiveMark: 'additive, aditivo, additif, zusatz, additiv, additivo, dodatek, добавка, katkı, 添加剤, 첨가제',
  unclear: `${NEGATIONS}, ${HEDGES}, or, if, was, next, last, each, total,
    more, less, extra, minus, than, up to, double, twice, quarter, third, thousand, dash, pinch, splash, touch of, bit,
    little, some, drop, drops, scoop*, tube, tubes, pump, pumps, cap, caps, inch*, cm, mm, kg, mg, tsp, tbsp, ribbon*,
    gray, grey, grays, greys, canas, brancos, blancs, grau, grauanteil, bianchi, siw*, седин*, сивин*, beyaz, 白髪, 새치,
    o, ou, oder, oppure, lub, albo, или, або, чи, veya,
    cada, chaque, chacun, je, po, poco, pouco, peu, etwas, gota*, goutte*, tropfen,
    gocc*, kropl*, tubo*, tubk*, cuchar*, colher*, löffel, см, кг, капл*, капел*, крапл*, тюбик*, ложк*, немного, чуть,
    трохи, damla, tüp, kaşık, biraz, 各, 少々, 少量, 滴, プッシュ, 또는, 약간, 조금, 각, 방울`,
};

/** Words that may be part of a brand, as in `Base Breaker` or `High Lift`, by what they mean alone before a shade. */
export const LONE_WORDS: [PlainKind, string][] = [
  [
    'field',
    `color, colour, tint, dye, base, applying, now, first, cor, primero, primeiro, ahora, agora, couleur, d'abord, farbe, zuerst, jetzt,
    diesmal, colore, kolor, baza, najpierw, teraz, цвет, база, краситель, сначала, теперь, колір, барвник, спочатку, тепер,
    renk, şimdi, カラー, ベース, 컬러, 베이스, 먼저`,
  ],
  ['service', 'rt, crown, front, back, top, sides, halo, rest, resto, reste, reszta, basin, sink'],
  ['plus', ADDITIONS],
  ['then', SEQUELS],
  ['aside', 'tone, filler'],
  ['unclear', 'half, max, natural, lift'],
];

/** Brands cannot be listed, but the words that make a sentence can. None of them is part of a name. */
export const SENTENCE_WORDS = `she, he, we, they, her, his, client, is, are, were, has, had, have, did, will, would, to,
  from, this, that, these, but, also, only, just, again, same, still, usual*, today, before, after, over, previous*,
  want*, asked, asks, need*, prefer*, like, likes, liked, loves, loved, hate*, went, switch*, chang*, apply, put,
  ok, okay, ella, quiere, quería, tiene, tenía, hoy, antes, también, ela, quer, tem, hoje, também, elle, veut, voulait,
  avant, aussi, aujourd'hui, sie, möchte, wollte, hat, hatte, heute, vorher, wieder, nur, auch, lei, vuole, voleva, oggi,
  anche, ona, chce, dziś, dzisiaj, tylko, wcześniej, она, хочет, хотела, был, была, было, сегодня, раньше, только, вона,
  хоче, був, була, було, сьогодні, раніше, тільки, bugün, önce, sadece, yine, 今回, 今日, 希望, 오늘, 이번,
  normally, target, goal, lifted, level, lvl, nivel, niveau, livello, poziom, уровень, угт, рівень, seviye,
  ${ADDITIONS}, ${SEQUELS}`;
