import { clientsOf, read, TODAY } from '@/test/fixtures/imports/read';
import { matchColumns, withRole } from './matchColumns';
import { readClients } from './readClients';
import { readSheets } from './readSheets';

test.each([
  "Client's Full Name,Cell #,E-mail Address,D.O.B. (mm/dd),Client Notes",
  'customer_name,phoneNumber,email_address,date_of_birth,comments',
  'Nombre del cliente,Número de teléfono,Correo electrónico,Fecha de nacimiento,Observaciones',
  'Nome da cliente,Celular/WhatsApp,E-mail,Data de Nascimento,Obs.',
  'Nom et prénom,N° de téléphone,Adresse e-mail,Date de naissance,Remarques',
  'Kundin,Tel.-Nr.,E-Mail-Adresse,Geb.-Datum,Bemerkungen',
  'Nome e cognome,Numero di cellulare,Indirizzo email,Data di nascita,Note',
  'IMIĘ I NAZWISKO,Nr telefonu,Adres e-mail,Data urodzenia,Uwagi',
  'Ф.И.О. клиента,Контактный телефон,Эл. почта,Дата рождения,Примечание',
  'Імʼя,Номер телефону,Ел. пошта,День народження,Примітки',
  'ADI SOYADI,CEP TELEFONU,E-POSTA,DOĞUM TARİHİ,NOTLAR',
  'お客様氏名,お電話番号,ﾒｰﾙｱﾄﾞﾚｽ,お誕生日,備考',
  '고객 이름,휴대폰번호,이메일,생년월일,특이사항',
])('%s', async (header) => {
  expect(await clientsOf(`${header}\nAda,55501,ada@example.com,1990-04-03,6N`)).toEqual([
    { name: 'Ada', phone: '55501', email: 'ada@example.com', birthDate: '1990-04-03', notes: '6N' },
  ]);
});

test.each([
  ['Name;Vorname\nMuster;Eva', 'Eva Muster'],
  ['Name;Vorname\nEva Muster;Eva', 'Eva Muster'],
  ['Name, Vorname;Telefon\nMuster, Eva;', 'Muster, Eva'],
  ['Nom;Prénom\nExemple;Léa', 'Léa Exemple'],
  ['Nombre;Apellido paterno;Apellido materno\nInés;Ruiz;Soto', 'Inés Ruiz Soto'],
  ['Фамилия;Имя;Отчество\nПримерова;Мира;Львовна', 'Мира Львовна Примерова'],
  ['Adı;Soyadı\nIşık;Örnek', 'Işık Örnek'],
  ['姓,名\n山田,花子', '山田 花子'],
  ['First Name,Last Name\n花子,山田', '山田 花子'],
  ['姓,名\nStone,Ada', 'Ada Stone'],
  ['성,이름\n김,민지', '김민지'],
  ['성,이름\n김,김민지', '김민지'],
  ['Clients\nName\nAda Stone', 'Ada Stone'],
  ['Ada', 'Ada'],
])('the name in %j', async (file, name) => {
  expect(await clientsOf(file)).toEqual([{ name }]);
});

test('a reading, another person or a card number is not taken for the client’s own', async () => {
  expect(await clientsOf('氏名（カナ）,氏名,Emergency phone,Loyalty\nヤマダ,山田,555-010-0001,12345678')).toEqual([
    { name: '山田', notes: '氏名（カナ）: ヤマダ\nEmergency phone: 555-010-0001\nLoyalty: 12345678' },
  ]);
});

test('without a header the values decide, and shades and visits are not birthdays', async () => {
  const { clients, match } = await read('555-010-0001,Ada Stone,7/1,5/6/2026,4/13/1990,ada@example.com\n,Bo Lee');
  expect(match.headerRow).toBe(0);
  expect(clients).toEqual([
    {
      name: 'Ada Stone',
      phone: '555-010-0001',
      email: 'ada@example.com',
      birthDate: '1990-04-13',
      notes: '7/1\n5/6/2026',
    },
    { name: 'Bo Lee' },
  ]);
});

test('a client whose cells are header words is not taken for the header', async () => {
  const clients = await clientsOf('Ada Stone,555-010-0001\nBo Lee,555-010-0002\nCy Ray,WhatsApp,blocked');
  expect(clients.map(({ name }) => name)).toEqual(['Ada Stone', 'Bo Lee', 'Cy Ray']);
});

test('a header is found in an unknown language, and below a preamble', async () => {
  expect(await clientsOf('Naam,Telefoon,Postbus\nAda,06 12345678,ada@example.com')).toEqual([
    { name: 'Ada', phone: '06 12345678', email: 'ada@example.com' },
  ]);
  expect(await clientsOf('Saved,2026-01-01\nName,Formula\nAda,6N')).toEqual([{ name: 'Ada', notes: 'Formula: 6N' }]);
});

test('a match can be corrected without parsing the file again', async () => {
  const [sheet] = await readSheets(new TextEncoder().encode('Wie,Wanneer\nAda,3/4/1990\nBo,25/12/1980'), 'a.csv');
  const found = matchColumns(sheet, { locale: 'en-US', today: TODAY, headerRow: 1 });
  expect(found.columns[0]).toEqual({ header: 'Wie', samples: ['Ada', 'Bo'], role: 'addToNotes' });
  expect(() => readClients(sheet, found)).toThrow('noNameColumn');

  const match = withRole(sheet, withRole(sheet, found, 0, 'fullName', 'en-US'), 1, 'birthDate', 'en-US');
  expect(match.columns[1].dates).toEqual({ order: 'dayFirst', source: 'values' });
  expect(readClients(sheet, match).clients[0]).toEqual({ name: 'Ada', birthDate: '1990-04-03' });
});
