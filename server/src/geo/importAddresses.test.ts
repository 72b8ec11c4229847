import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { beforeAll, expect, test } from 'vitest';
import { importAddresses } from './importAddresses';

// Each house is told by its latitude.
const COUNTY = `lat,lon,number,street,unit,city,state,zip
40.001,-90,12,North Elm Street,,Ashby,IL,61001
40.003,-90,12 A,North Elm Street,,Ashby,IL,61001
40.005,-90,12 1/2,North Elm Street,,Ashby,IL,61001
40.007,-90,14B,North Elm Street,,Ashby,IL,61001
40.011,-90,30,45th Avenue Northeast,,Ashby,IL,61001
40.013,-90,32,45th Avenue,,Ashby,IL,61001
40.021,-90,88-09,Hillside Avenue,,Ashby,IL,61001
40.023,-90,88-11,Hillside Avenue,,Ashby,IL,61001
40.031,-90,5,Pike Street,,Ashby,IL,61001
40.033,-90,12-14,Broadway,,Ashby,IL,61001
40.035,-90,9,Broadway,,Ashby,IL,61001
40.041,-90,7,Marion Street,,Ashby,IL,61001
40.043,-90,8,Marlon Street,,Ashby,IL,61001
40.051,-90,100,Main Street,,Ashby,IL,61001
40.501,-90,100,Main Street,,West Burton,IL,61050
40.052,-90,200,Main Street,,,,
40.061,-90,3,Saint John's Place,,Ashby,IL,61001
40.063,-90,4,Mc Kinley Road,,Ashby,IL,61001
40.065,-90,6,Sea View Drive,,Ashby,IL,61001
40.067,-90,10,Box Canyon Road,,Ashby,IL,61001
40.071,-90,50,County Road 12,,Ashby,IL,61001
40.073,-90,52,County Road,,Ashby,IL,61001
40.081,-90,900,Prairie Lane,Lot 1,Ashby,IL,61001
40.085,-90,900,Prairie Lane,Lot 80,Ashby,IL,61001
40.091,-90,W204 N11498,Goldendale Road,,Ashby,IL,61001
40.092,-90,60,US Highway 80,,Ashby,IL,61001
40.093,-90,61,Doctor Martin Luther King Junior Way,,Ashby,IL,61001
40.094,-90,62,N Street,,Ashby,IL,61001
40.095,-90,63,North Street,,Ashby,IL,61001
40.096,-90,64,West Avenue,,Ashby,IL,61001
40.097,-90,65,Greenwood Avenue,,Ashby,IL,61001
40.098,-90,66,Larch Street,,Ashby,IL,61001
40.101,-90,70,Quarry Road Lot 1,,Ashby,IL,61001
40.105,-90,70,Quarry Road Lot 2,,Ashby,IL,61001
40.111,-90,20,State Street West,,Darby,IL,
40.121,-90,21,State Street,,Darby,IL,
40.131,-90,22,State Street,,Front Royal,IL,
40.141,-90,23,IL-29,,Ashby,IL,61001
40.151,-90,24,County Highway 29,,Ashby,IL,61001
40.161,-90,25,Township Road 4,,Ashby,IL,61001
40.171,-90,26,Northeast 45th Street,,Ashby,IL,61001
40.801,-90,2,Harbor Way,,Port Washington,NY,11050
40.901,-90,1,Harbor Way,,Dunmore,MA,2134`;

onBothStores('importing addresses', (server) => {
  async function importing({ id }, csv) {
    const file = join(server.context.settings.dataDir, 'addresses.csv');
    await writeFile(file, csv);
    return importAddresses(server.context, id, file);
  }
  const latitudeOf = async ({ id }, address) =>
    (await server.context.geo.locate(id, [address]))[0]?.lat ?? null;

  let county;
  beforeAll(async () => {
    county = await server.addDistrict();
    await importing(county, COUNTY);
  });

  test.each([
    ['12 N. Elm St., Ashby, Illinois 61001-1234, USA', 40.001],
    ['12a n elm st', 40.003],
    ['12-A N Elm St', 40.003],
    ['12½ N Elm St', 40.005],
    ['14 N Elm St Apt B', 40.007],
    ['PO Box 44, 12 N Elm St rear, Ashbby', 40.001],
    ['Elm Court Apartments, 12 N Elm St', 40.001],
    ['30 45th Ave NE', 40.011],
    ['30 Forty-Fifth Ave., N.E., Ashby', 40.011],
    ['32 45 Av', 40.013],
    ['8809 Hillside Ave', 40.021],
    ['88 11 Hilside Ave', 40.023],
    ['5 Pkie St', 40.031],
    ['100 Main St 61001', 40.051],
    ['100 main st west burton il', 40.501],
    ['200 Main St, Ashby, IL 61001', 40.052],
    ['3 St Johns Pl', 40.061],
    ['4 McKinley Rd', 40.063],
    ['6 Seaview Dr', 40.065],
    ['10 Box Canyon Rd', 40.067],
    ['50 County Rd 12', 40.071],
    ['900 Prairie Ln #80', 40.085],
    ['W204N11498 Goldendale Rd', 40.091],
    ['#12 N Elm St (blue house), Ashby, IL 61001 (mom)', 40.001],
    ['12 N Elm St Second Floor c/o Ana Ruiz, Ashby', 40.001],
    ['100 Main St 61050 Apt 3', 40.501],
    ['50 CR 12', 40.071],
    ['60 U.S. 80', 40.092],
    ['60 Hwy 80', 40.092],
    ['61 Dr. MLK Jr. Way', 40.093],
    ['62 N St', 40.094],
    ['64 W Ave', 40.096],
    ['65 Grenwod Ave', 40.097],
    ['70 Quarry Rd #2', 40.105],
    ['12 N Elm St 2FL, Ashby', 40.001],
    ['12 N Elm St Pvt House Ashby IL', 40.001],
    ['12 N Elm St P.O. Box 44, Ashby', 40.001],
    ['32 45 th Ave', 40.013],
    ['32 45Ave', 40.013],
    ['23 IL Route 29', 40.141],
    ['23 State Hwy 29, Ashby, IL 61001', 40.141],
    ['24 Co Hwy 29', 40.151],
    ['25 Twp Rd 4', 40.161],
    ['26 NE 45 St', 40.171],
    ['5Pike St', 40.031],
    ['21 State St Upper, Darby', 40.121],
    ['22 State St Front Royal IL', 40.131],
    ['2 Harbor Way, Port Washington', 40.801],
    ['2 Harbor Way Port Washington N.Y. 11050', 40.801],
    ['1 Harbor Way, Dunmore, MA 2134', 40.901],
  ])('"%s" is found', async (address, latitude) => {
    expect(await latitudeOf(county, address)).toBe(latitude);
  });

  test.each([
    ['12 Elm St', 'has no direction'],
    ['12 S Elm St', 'has another direction'],
    ['32 45th Ave NE', 'is not in Nebraska'],
    ['32 45th Ave SW Ashby 61001', 'has a direction too many'],
    ['30 46th Ave NE', 'is on the next avenue'],
    ['12 N Elm Ave', 'has another type'],
    ['9 Broadway Ct 61001', 'is not in Connecticut'],
    ['14 N Elm St', 'is not 14B'],
    ['1214 Broadway', 'is not 12-14'],
    ['5 Pine St', 'is another short name'],
    ['7 Marlon St', 'is on a street that exists'],
    ['7 Maron St', 'could be on two streets'],
    ['100 Main St', 'is in two towns'],
    ['100 Main St, Ashby, IL 61002', 'has another ZIP code'],
    ['200 Main St, West Burton', 'lies near another town'],
    ['200 Main St 61050', 'lies among other ZIP codes'],
    ['5 Pike St, Ashby, OR', 'is in another state'],
    ['21 State St, Upper Darby, IL', 'is not upstairs in Darby'],
    ['20 State St, West Darby, IL', 'is not on State Street West'],
    ['24 IL 29', 'is not on the county’s highway'],
    ['52 County Road 14', 'is on another road'],
    ['50 County Road 12 B', 'is on a branch of the road'],
    ['60 Hwy 80 Business 61001', 'is on the business loop'],
    ['5 Pike St 97211 #3', 'has another ZIP code before its unit'],
    ['62 North St', 'is not on N Street'],
    ['65 Glenwood Ave', 'is no slip for Greenwood'],
    ['66 March St', 'is no slip for Larch'],
    ['900 Prairie Ln', 'needs its lot'],
    ['Main St, Ashby', 'has no number'],
    ['PO Box 100, Main St', 'is no house'],
    ['1 constructor __proto__', 'is nonsense'],
    ['', 'is empty'],
  ])('"%s" gets no pin: it %s', async (address) => {
    expect(await latitudeOf(county, address)).toBeNull();
  });

  test('files add up, a newer one corrects an older, and students get their pins', async () => {
    const district = await server.addDistrict();
    await district.addStudent({ address: '1 Oak St, Ashby, IL 61001' });
    await district.addStudent({ address: '3 Oak St' });
    expect(
      await importing(district, 'address,x,y\n1 Oak St,-90,41\n2 Oak St,-90,42\n3 Oak St,,'),
    ).toEqual({
      addresses: 2,
      skippedRows: 1,
      problems: [{ line: 4, message: 'The coordinates are missing.' }],
      students: 2,
      studentsWithPin: 1,
      studentsLocated: 1,
    });
    await importing(district, 'address,x,y\n2 Oak Street,-90,43');
    expect(await latitudeOf(district, '1 Oak St')).toBe(41);
    expect(await latitudeOf(district, '2 Oak St')).toBe(43);
  });

  test.each([
    ['address,x,y\n1 Oak St,1268834.2,231107.9', /Line 2: .* projected coordinates/],
    ['address,lat,lon\n1 Oak St,-122.3,47.6', /swapped/],
    ['address,lat,lon\n1 Oak St,-73.7,40.7', /swapped/],
    ['address,lat,lon\n1 Oak St,40.7,73.7', /minus sign/],
    ['number,street\n1,Oak St', /no "latitude" and "longitude"/],
    ['student_id,grade\n1,5', /no address columns/],
    ['', /no address/],
  ])('%j is refused with its cause', async (csv, message) => {
    await expect(importing(county, csv)).rejects.toThrow(message);
    expect(await server.context.store.scoped({ districtId: county.id }).geoImports.count({})).toBe(
      1,
    );
  });
});
