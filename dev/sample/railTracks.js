const station = (id, name, lat, lon) => ({ id: String(id), name, lat, lon });
const bend = (lat, lon) => ({ lat, lon });

const LAKE_AND_WELLS = bend(41.8857, -87.6339);
const WABASH_AND_VAN_BUREN = bend(41.8769, -87.626);
const CLARK_JUNCTION = bend(41.9431, -87.6535);
const WILLOW_PORTAL = bend(41.9142, -87.6526);
const PAULINA_JUNCTION = bend(41.8853, -87.6695);
const SOUTH_SIDE_JUNCTION = bend(41.8589, -87.6266);
const GREEN_BRANCH_JUNCTION = bend(41.7872, -87.6181);

const HOWARD = station(40900, 'Howard', 42.0191, -87.6729);
const CLARK_AND_LAKE = station(40380, 'Clark/Lake', 41.8857, -87.6309);
const ROOSEVELT = station(41400, 'Roosevelt', 41.8674, -87.627);

// prettier-ignore
export const STATION_IDS_WITHOUT_STEP_FREE_ACCESS = new Set([
  41190, 40100, 40880, 40080, 40650, 41090, 41490, // Red
  41330, 40550, 40060, 40570, 40590, 40320, 41410, 40490, 40370, 40790, 41340, 40430, // Blue
  40220, 40920, 40970, 40010, 40180, 40980, // Blue, Forest Park branch
  41250, 40400, 40520, 40690, 40270, 40840, // Purple
  41350, 40610, // Green
  40680, 40160, // Loop
].map(String));

/** Stretches of L track, as stations and the bends between them. Lines share a stretch whole. */
// prettier-ignore
export const RAIL_TRACKS = {
  skokie: [
    station(40140, 'Dempster-Skokie', 42.039, -87.7519), station(41680, 'Oakton-Skokie', 42.0262, -87.7472),
    bend(42.0226, -87.7425), bend(42.0222, -87.6795), HOWARD,
  ],
  evanston: [
    station(41050, 'Linden', 42.0732, -87.6907), station(41250, 'Central', 42.064, -87.6856),
    station(40400, 'Noyes', 42.0583, -87.6833), station(40520, 'Foster', 42.0542, -87.6836),
    station(40050, 'Davis', 42.0477, -87.6835), station(40690, 'Dempster', 42.0417, -87.6816),
    station(40270, 'Main', 42.0335, -87.6795), station(40840, 'South Boulevard', 42.0276, -87.6783),
    HOWARD,
  ],
  northSide: [
    HOWARD, station(41190, 'Jarvis', 42.0159, -87.6692), station(40100, 'Morse', 42.0084, -87.6659),
    station(41300, 'Loyola', 42.0011, -87.6611), station(40760, 'Granville', 41.9937, -87.6592),
    station(40880, 'Thorndale', 41.9903, -87.6591), station(41380, 'Bryn Mawr', 41.9835, -87.6588),
    station(40340, 'Berwyn', 41.978, -87.6587), station(41200, 'Argyle', 41.9735, -87.6585),
    station(40770, 'Lawrence', 41.9691, -87.6585), station(40540, 'Wilson', 41.9643, -87.6576),
    bend(41.9546, -87.6572), station(40080, 'Sheridan', 41.9538, -87.6549), bend(41.953, -87.6538),
    station(41420, 'Addison', 41.9474, -87.6536), CLARK_JUNCTION,
  ],
  ravenswood: [
    station(41290, 'Kimball', 41.9679, -87.7131), bend(41.9661, -87.7125),
    station(41180, 'Kedzie', 41.966, -87.7088), station(40870, 'Francisco', 41.966, -87.7016),
    station(41010, 'Rockwell', 41.9661, -87.6941), station(41480, 'Western', 41.9662, -87.6885),
    station(40090, 'Damen', 41.9663, -87.6786), bend(41.9661, -87.6753),
    station(41500, 'Montrose', 41.9618, -87.675), station(41460, 'Irving Park', 41.9545, -87.6749),
    station(41440, 'Addison', 41.947, -87.6746), bend(41.9438, -87.6743),
    station(41310, 'Paulina', 41.9436, -87.6709), station(40360, 'Southport', 41.9437, -87.6636),
    bend(41.9438, -87.6546), CLARK_JUNCTION,
  ],
  lakeview: [
    CLARK_JUNCTION, station(41320, 'Belmont', 41.9398, -87.6534),
    station(41210, 'Wellington', 41.936, -87.6533), station(40530, 'Diversey', 41.9327, -87.6531),
    station(41220, 'Fullerton', 41.9251, -87.6529), station(40660, 'Armitage', 41.9182, -87.6526),
    WILLOW_PORTAL,
  ],
  nearNorth: [
    WILLOW_PORTAL, bend(41.9126, -87.6489), bend(41.9104, -87.6475),
    station(40800, 'Sedgwick', 41.9104, -87.6393), bend(41.9098, -87.6372), bend(41.9003, -87.6367),
    station(40710, 'Chicago', 41.8968, -87.6359), bend(41.8905, -87.6356), bend(41.8898, -87.634),
    station(40460, 'Merchandise Mart', 41.889, -87.6339), LAKE_AND_WELLS,
  ],
  stateStreet: [
    WILLOW_PORTAL, station(40650, 'North/Clybourn', 41.9107, -87.6492), bend(41.9038, -87.6396),
    station(40630, 'Clark/Division', 41.9039, -87.6314), bend(41.9037, -87.6285),
    station(41450, 'Chicago', 41.8967, -87.6282), station(40330, 'Grand', 41.8917, -87.628),
    station(41660, 'Lake', 41.8848, -87.6278), station(41090, 'Monroe', 41.8807, -87.6277),
    station(40560, 'Jackson', 41.8782, -87.6276), station(41490, 'Harrison', 41.874, -87.6275),
    ROOSEVELT, bend(41.8612, -87.6275), station(41000, 'Cermak-Chinatown', 41.8532, -87.631),
    station(40190, 'Sox-35th', 41.8312, -87.6306), station(41230, '47th', 41.8103, -87.6309),
    station(41170, 'Garfield', 41.7954, -87.6312), station(40910, '63rd', 41.7805, -87.631),
    station(40990, '69th', 41.7684, -87.6257), station(40240, '79th', 41.7504, -87.6251),
    station(41430, '87th', 41.7354, -87.6248), station(40450, '95th/Dan Ryan', 41.7224, -87.6243),
  ],
  loopNorthEast: [
    LAKE_AND_WELLS, CLARK_AND_LAKE, bend(41.8857, -87.6262),
    station(41700, 'Washington/Wabash', 41.8832, -87.6262),
    station(40680, 'Adams/Wabash', 41.8795, -87.626), WABASH_AND_VAN_BUREN,
  ],
  loopSouthWest: [
    WABASH_AND_VAN_BUREN, station(40850, 'Harold Washington Library', 41.8769, -87.6282),
    station(40160, 'LaSalle/Van Buren', 41.8769, -87.6317), bend(41.8769, -87.6337),
    station(40040, 'Quincy', 41.8787, -87.6337), station(40730, 'Washington/Wells', 41.8827, -87.6338),
    LAKE_AND_WELLS,
  ],
  blue: [
    station(40890, "O'Hare", 41.9777, -87.9042), bend(41.9812, -87.888),
    station(40820, 'Rosemont', 41.9835, -87.8594), station(40230, 'Cumberland', 41.9842, -87.838),
    station(40750, 'Harlem', 41.9823, -87.8071), bend(41.9821, -87.7835),
    station(41280, 'Jefferson Park', 41.9706, -87.7609), station(41330, 'Montrose', 41.9615, -87.7436),
    station(40550, 'Irving Park', 41.9529, -87.7292), station(41240, 'Addison', 41.9474, -87.7191),
    station(40060, 'Belmont', 41.9381, -87.7124), bend(41.9322, -87.7122),
    station(41020, 'Logan Square', 41.9297, -87.7085), station(40570, 'California', 41.9219, -87.6969),
    station(40670, 'Western', 41.9162, -87.6874), station(40590, 'Damen', 41.9097, -87.6774),
    station(40320, 'Division', 41.9034, -87.6665), station(41410, 'Chicago', 41.8961, -87.6552),
    station(40490, 'Grand', 41.8912, -87.6476), bend(41.8858, -87.6398), CLARK_AND_LAKE,
    bend(41.8854, -87.6295), station(40370, 'Washington', 41.8832, -87.6294),
    station(40790, 'Monroe', 41.8807, -87.6294), station(40070, 'Jackson', 41.8782, -87.6293),
    bend(41.8757, -87.6292), station(41340, 'LaSalle', 41.8756, -87.6317),
    station(40430, 'Clinton', 41.8755, -87.641), station(40350, 'UIC-Halsted', 41.8755, -87.6497),
    station(40470, 'Racine', 41.8759, -87.6595), station(40810, 'Illinois Medical District', 41.8757, -87.6739),
    station(40220, 'Western', 41.8755, -87.6884), station(40250, 'Kedzie-Homan', 41.8743, -87.706),
    station(40920, 'Pulaski', 41.8738, -87.7257), station(40970, 'Cicero', 41.8716, -87.7452),
    station(40010, 'Austin', 41.8709, -87.7768), station(40180, 'Oak Park', 41.8721, -87.7916),
    station(40980, 'Harlem', 41.8735, -87.807), station(40390, 'Forest Park', 41.8743, -87.8173),
  ],
  lakeStreet: [
    station(40020, 'Harlem/Lake', 41.8868, -87.8032), station(41350, 'Oak Park', 41.887, -87.7938),
    station(40610, 'Ridgeland', 41.8872, -87.7837), station(41260, 'Austin', 41.8873, -87.7741),
    station(40280, 'Central', 41.8874, -87.7657), station(40700, 'Laramie', 41.8872, -87.755),
    station(40480, 'Cicero', 41.8865, -87.7447), station(40030, 'Pulaski', 41.8854, -87.7254),
    station(41670, 'Conservatory', 41.8849, -87.7165), station(41070, 'Kedzie', 41.8843, -87.7062),
    station(41360, 'California', 41.8842, -87.6962), station(41710, 'Damen', 41.885, -87.6769),
    PAULINA_JUNCTION,
  ],
  westLoop: [
    PAULINA_JUNCTION, station(40170, 'Ashland', 41.8853, -87.667), station(41510, 'Morgan', 41.8856, -87.6522),
    station(41160, 'Clinton', 41.8857, -87.6418), LAKE_AND_WELLS,
  ],
  cermak: [
    station(40580, '54th/Cermak', 41.8518, -87.7567), station(40420, 'Cicero', 41.8518, -87.7453),
    station(40600, 'Kostner', 41.8538, -87.7333), station(40150, 'Pulaski', 41.8537, -87.7243),
    station(40780, 'Central Park', 41.8538, -87.7148), station(41040, 'Kedzie', 41.854, -87.7054),
    station(40440, 'California', 41.8541, -87.6948), station(40740, 'Western', 41.8542, -87.6851),
    station(40210, 'Damen', 41.8545, -87.676), bend(41.8548, -87.6692),
    station(40830, '18th', 41.8579, -87.6691), station(41030, 'Polk', 41.8716, -87.6695),
    PAULINA_JUNCTION,
  ],
  southLoop: [WABASH_AND_VAN_BUREN, bend(41.8744, -87.6261), bend(41.8737, -87.6268), ROOSEVELT, SOUTH_SIDE_JUNCTION],
  midway: [
    SOUTH_SIDE_JUNCTION, bend(41.8579, -87.6312), station(41130, 'Halsted', 41.8468, -87.6481),
    station(41060, 'Ashland', 41.8392, -87.6653), station(40120, '35th/Archer', 41.8294, -87.6806),
    bend(41.8262, -87.6812), bend(41.8062, -87.6801), station(40310, 'Western', 41.8045, -87.684),
    station(41150, 'Kedzie', 41.8042, -87.7044), station(40960, 'Pulaski', 41.7998, -87.7245),
    bend(41.7958, -87.7372), station(40930, 'Midway', 41.7866, -87.7379),
  ],
  southSide: [
    SOUTH_SIDE_JUNCTION, station(41690, 'Cermak-McCormick Place', 41.8531, -87.6264),
    station(41120, '35th-Bronzeville-IIT', 41.8317, -87.6258), bend(41.822, -87.6254),
    station(40300, 'Indiana', 41.8217, -87.6214), bend(41.8213, -87.6191),
    station(41270, '43rd', 41.8165, -87.619), station(41080, '47th', 41.8092, -87.6188),
    station(40130, '51st', 41.8021, -87.6185), station(40510, 'Garfield', 41.7952, -87.6183),
    GREEN_BRANCH_JUNCTION,
  ],
  woodlawn: [
    GREEN_BRANCH_JUNCTION, bend(41.7802, -87.6178), station(41140, 'King Drive', 41.7801, -87.6155),
    station(40720, 'Cottage Grove', 41.7803, -87.6059),
  ],
  englewood: [
    GREEN_BRANCH_JUNCTION, bend(41.7864, -87.6305), bend(41.7793, -87.6335),
    station(40940, 'Halsted', 41.7789, -87.6442), station(40290, 'Ashland/63rd', 41.7789, -87.6638),
  ],
};
