import { expect, test } from 'vitest';
import { readAddressFile } from './addressFile';

const read = (...slices) =>
  [...readAddressFile(slices.map((text) => Buffer.from(text)))].flatMap(
    ({ addresses }) => addresses,
  );

const HOUSE = {
  number: '12',
  street: 'N Peña St',
  city: 'Ashby',
  zip: '61001',
  lat: 40.5,
  lng: -90.25,
};

test.each([
  [
    'OpenAddresses',
    'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH\n-90.25,40.5,12,N Peña St,,Ashby,,IL,61001,,ab12',
  ],
  [
    'the National Address Database',
    'AddNum_Pre,Add_Number,AddNum_Suf,St_PreDir,St_Name,St_PosTyp,St_PosDir,Post_City,State,Zip_Code,Longitude,Latitude\n,12,,N,Peña,St,,Ashby,IL,61001,-90.25,40.5',
  ],
  [
    'a county, with projected coordinates too',
    'X,Y,HOUSE_NO,PRE_DIR,STREET_NAME,STREET_TYPE,CITY,ZIP5,LAT,LON\n1268834,231107,12.0,N,Peña,St,Ashby,61001,40.5,-90.25',
  ],
  [
    'a county, with the address in one column',
    'Full Address\tCity\tZip\tX\tY\n12 N Peña St\tAshby\t61001\t-90.25\t40.5',
  ],
  [
    'a county, with the city and ZIP code in that column too',
    'address,the_geom\n"12 N Peña St, Ashby, IL 61001-0417",POINT (-90.25 40.5)',
  ],
  [
    'a county, with no commas in it',
    'site_address,city,x,y\n12 N Peña St ASHBY IL 61001,Ashby,-90.25,40.5',
  ],
  [
    'a county, with only a ZIP code in it',
    'address,city,x,y\n12 N Peña St 61001,Ashby,-90.25,40.5',
  ],
  [
    'a county that calls the number the address',
    'ADDRESS,STREET,INC_MUNI,ZIP,X,Y\n12,N Peña St,City of Ashby,61001,-90.25,40.5',
  ],
  [
    'a county that repeats parts of the street',
    'number,prefix,street,street_type,city,zip,x,y\n12,N,N Peña St,St,Ashby,61001,-90.25,40.5',
  ],
  [
    'a county with headings of its own for those parts',
    'FULLADDR,ST_NUM,PD,ST_NAME,TYP,CITY,ZIP,X,Y\n12 N Peña St,12,N,Peña,St,Ashby,61001,-90.25,40.5',
  ],
  [
    'a spreadsheet with a title and decimal commas',
    '\ufeffAddress points;;\r\n\r\nNumber;Street;City;ZIP code;Latitude;Longitude\r\n12; N Peña St ;Ashby;61001;40,5;-90,25\r\n;;;;;\r\n',
  ],
])('reads a file from %s', (_, csv) => {
  expect(read(csv)).toMatchObject([HOUSE]);
});

test.each([
  ['number,suffix,street\n12,A,Elm St', '12 A', 'Elm St'],
  ['number,street,suffix\n12,Elm,St', '12', 'Elm St'],
  ['number,street,street type,suffix\n12,Elm,St,NE', '12', 'Elm St NE'],
])('the suffix in %j is told by its place', (csv, number, street) => {
  expect(read(`x,y,${csv.replace('\n', '\n-90,40,')}`)).toMatchObject([{ number, street }]);
});

test('a row may span two slices', () => {
  expect(read('address,y,x\n1 Oak St,40,-90\n2 Oak', ' St,41,-90\n')).toMatchObject([
    { number: '1', lat: 40 },
    { number: '2', street: 'Oak St', lat: 41 },
  ]);
});
