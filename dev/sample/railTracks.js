const createStation = (id, name, lat, lon) => ({ id: String(id), name, lat, lon });
const createBend = (lat, lon) => ({ lat, lon });

const LAKE_AND_WELLS = createBend(41.8857, -87.6339);
const WABASH_AND_VAN_BUREN = createBend(41.8769, -87.626);
const CLARK_JUNCTION = createBend(41.9431, -87.6535);
const WILLOW_PORTAL = createBend(41.9142, -87.6526);
const PAULINA_JUNCTION = createBend(41.8853, -87.6695);
const SOUTH_SIDE_JUNCTION = createBend(41.8589, -87.6266);
const GREEN_BRANCH_JUNCTION = createBend(41.7872, -87.6181);

const HOWARD = createStation(40900, 'Howard', 42.0191, -87.6729);
const CLARK_AND_LAKE = createStation(40380, 'Clark/Lake', 41.8857, -87.6309);
const ROOSEVELT = createStation(41400, 'Roosevelt', 41.8674, -87.627);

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
    createStation(40140, 'Dempster-Skokie', 42.039, -87.7519), createStation(41680, 'Oakton-Skokie', 42.0262, -87.7472),
    createBend(42.0226, -87.7425), createBend(42.0222, -87.6795), HOWARD,
  ],
  evanston: [
    createStation(41050, 'Linden', 42.0732, -87.6907), createStation(41250, 'Central', 42.064, -87.6856),
    createStation(40400, 'Noyes', 42.0583, -87.6833), createStation(40520, 'Foster', 42.0542, -87.6836),
    createStation(40050, 'Davis', 42.0477, -87.6835), createStation(40690, 'Dempster', 42.0417, -87.6816),
    createStation(40270, 'Main', 42.0335, -87.6795), createStation(40840, 'South Boulevard', 42.0276, -87.6783),
    HOWARD,
  ],
  northSide: [
    HOWARD, createStation(41190, 'Jarvis', 42.0159, -87.6692), createStation(40100, 'Morse', 42.0084, -87.6659),
    createStation(41300, 'Loyola', 42.0011, -87.6611), createStation(40760, 'Granville', 41.9937, -87.6592),
    createStation(40880, 'Thorndale', 41.9903, -87.6591), createStation(41380, 'Bryn Mawr', 41.9835, -87.6588),
    createStation(40340, 'Berwyn', 41.978, -87.6587), createStation(41200, 'Argyle', 41.9735, -87.6585),
    createStation(40770, 'Lawrence', 41.9691, -87.6585), createStation(40540, 'Wilson', 41.9643, -87.6576),
    createBend(41.9546, -87.6572), createStation(40080, 'Sheridan', 41.9538, -87.6549), createBend(41.953, -87.6538),
    createStation(41420, 'Addison', 41.9474, -87.6536), CLARK_JUNCTION,
  ],
  ravenswood: [
    createStation(41290, 'Kimball', 41.9679, -87.7131), createBend(41.9661, -87.7125),
    createStation(41180, 'Kedzie', 41.966, -87.7088), createStation(40870, 'Francisco', 41.966, -87.7016),
    createStation(41010, 'Rockwell', 41.9661, -87.6941), createStation(41480, 'Western', 41.9662, -87.6885),
    createStation(40090, 'Damen', 41.9663, -87.6786), createBend(41.9661, -87.6753),
    createStation(41500, 'Montrose', 41.9618, -87.675), createStation(41460, 'Irving Park', 41.9545, -87.6749),
    createStation(41440, 'Addison', 41.947, -87.6746), createBend(41.9438, -87.6743),
    createStation(41310, 'Paulina', 41.9436, -87.6709), createStation(40360, 'Southport', 41.9437, -87.6636),
    createBend(41.9438, -87.6546), CLARK_JUNCTION,
  ],
  lakeview: [
    CLARK_JUNCTION, createStation(41320, 'Belmont', 41.9398, -87.6534),
    createStation(41210, 'Wellington', 41.936, -87.6533), createStation(40530, 'Diversey', 41.9327, -87.6531),
    createStation(41220, 'Fullerton', 41.9251, -87.6529), createStation(40660, 'Armitage', 41.9182, -87.6526),
    WILLOW_PORTAL,
  ],
  nearNorth: [
    WILLOW_PORTAL, createBend(41.9126, -87.6489), createBend(41.9104, -87.6475),
    createStation(40800, 'Sedgwick', 41.9104, -87.6393), createBend(41.9098, -87.6372), createBend(41.9003, -87.6367),
    createStation(40710, 'Chicago', 41.8968, -87.6359), createBend(41.8905, -87.6356), createBend(41.8898, -87.634),
    createStation(40460, 'Merchandise Mart', 41.889, -87.6339), LAKE_AND_WELLS,
  ],
  stateStreet: [
    WILLOW_PORTAL, createStation(40650, 'North/Clybourn', 41.9107, -87.6492), createBend(41.9038, -87.6396),
    createStation(40630, 'Clark/Division', 41.9039, -87.6314), createBend(41.9037, -87.6285),
    createStation(41450, 'Chicago', 41.8967, -87.6282), createStation(40330, 'Grand', 41.8917, -87.628),
    createStation(41660, 'Lake', 41.8848, -87.6278), createStation(41090, 'Monroe', 41.8807, -87.6277),
    createStation(40560, 'Jackson', 41.8782, -87.6276), createStation(41490, 'Harrison', 41.874, -87.6275),
    ROOSEVELT, createBend(41.8612, -87.6275), createStation(41000, 'Cermak-Chinatown', 41.8532, -87.631),
    createStation(40190, 'Sox-35th', 41.8312, -87.6306), createStation(41230, '47th', 41.8103, -87.6309),
    createStation(41170, 'Garfield', 41.7954, -87.6312), createStation(40910, '63rd', 41.7805, -87.631),
    createStation(40990, '69th', 41.7684, -87.6257), createStation(40240, '79th', 41.7504, -87.6251),
    createStation(41430, '87th', 41.7354, -87.6248), createStation(40450, '95th/Dan Ryan', 41.7224, -87.6243),
  ],
  loopNorthEast: [
    LAKE_AND_WELLS, CLARK_AND_LAKE, createBend(41.8857, -87.6262),
    createStation(41700, 'Washington/Wabash', 41.8832, -87.6262),
    createStation(40680, 'Adams/Wabash', 41.8795, -87.626), WABASH_AND_VAN_BUREN,
  ],
  loopSouthWest: [
    WABASH_AND_VAN_BUREN, createStation(40850, 'Harold Washington Library', 41.8769, -87.6282),
    createStation(40160, 'LaSalle/Van Buren', 41.8769, -87.6317), createBend(41.8769, -87.6337),
    createStation(40040, 'Quincy', 41.8787, -87.6337), createStation(40730, 'Washington/Wells', 41.8827, -87.6338),
    LAKE_AND_WELLS,
  ],
  blue: [
    createStation(40890, "O'Hare", 41.9777, -87.9042), createBend(41.9812, -87.888),
    createStation(40820, 'Rosemont', 41.9835, -87.8594), createStation(40230, 'Cumberland', 41.9842, -87.838),
    createStation(40750, 'Harlem', 41.9823, -87.8071), createBend(41.9821, -87.7835),
    createStation(41280, 'Jefferson Park', 41.9706, -87.7609), createStation(41330, 'Montrose', 41.9615, -87.7436),
    createStation(40550, 'Irving Park', 41.9529, -87.7292), createStation(41240, 'Addison', 41.9474, -87.7191),
    createStation(40060, 'Belmont', 41.9381, -87.7124), createBend(41.9322, -87.7122),
    createStation(41020, 'Logan Square', 41.9297, -87.7085), createStation(40570, 'California', 41.9219, -87.6969),
    createStation(40670, 'Western', 41.9162, -87.6874), createStation(40590, 'Damen', 41.9097, -87.6774),
    createStation(40320, 'Division', 41.9034, -87.6665), createStation(41410, 'Chicago', 41.8961, -87.6552),
    createStation(40490, 'Grand', 41.8912, -87.6476), createBend(41.8858, -87.6398), CLARK_AND_LAKE,
    createBend(41.8854, -87.6295), createStation(40370, 'Washington', 41.8832, -87.6294),
    createStation(40790, 'Monroe', 41.8807, -87.6294), createStation(40070, 'Jackson', 41.8782, -87.6293),
    createBend(41.8757, -87.6292), createStation(41340, 'LaSalle', 41.8756, -87.6317),
    createStation(40430, 'Clinton', 41.8755, -87.641), createStation(40350, 'UIC-Halsted', 41.8755, -87.6497),
    createStation(40470, 'Racine', 41.8759, -87.6595), createStation(40810, 'Illinois Medical District', 41.8757, -87.6739),
    createStation(40220, 'Western', 41.8755, -87.6884), createStation(40250, 'Kedzie-Homan', 41.8743, -87.706),
    createStation(40920, 'Pulaski', 41.8738, -87.7257), createStation(40970, 'Cicero', 41.8716, -87.7452),
    createStation(40010, 'Austin', 41.8709, -87.7768), createStation(40180, 'Oak Park', 41.8721, -87.7916),
    createStation(40980, 'Harlem', 41.8735, -87.807), createStation(40390, 'Forest Park', 41.8743, -87.8173),
  ],
  lakeStreet: [
    createStation(40020, 'Harlem/Lake', 41.8868, -87.8032), createStation(41350, 'Oak Park', 41.887, -87.7938),
    createStation(40610, 'Ridgeland', 41.8872, -87.7837), createStation(41260, 'Austin', 41.8873, -87.7741),
    createStation(40280, 'Central', 41.8874, -87.7657), createStation(40700, 'Laramie', 41.8872, -87.755),
    createStation(40480, 'Cicero', 41.8865, -87.7447), createStation(40030, 'Pulaski', 41.8854, -87.7254),
    createStation(41670, 'Conservatory', 41.8849, -87.7165), createStation(41070, 'Kedzie', 41.8843, -87.7062),
    createStation(41360, 'California', 41.8842, -87.6962), createStation(41710, 'Damen', 41.885, -87.6769),
    PAULINA_JUNCTION,
  ],
  westLoop: [
    PAULINA_JUNCTION, createStation(40170, 'Ashland', 41.8853, -87.667), createStation(41510, 'Morgan', 41.8856, -87.6522),
    createStation(41160, 'Clinton', 41.8857, -87.6418), LAKE_AND_WELLS,
  ],
  cermak: [
    createStation(40580, '54th/Cermak', 41.8518, -87.7567), createStation(40420, 'Cicero', 41.8518, -87.7453),
    createStation(40600, 'Kostner', 41.8538, -87.7333), createStation(40150, 'Pulaski', 41.8537, -87.7243),
    createStation(40780, 'Central Park', 41.8538, -87.7148), createStation(41040, 'Kedzie', 41.854, -87.7054),
    createStation(40440, 'California', 41.8541, -87.6948), createStation(40740, 'Western', 41.8542, -87.6851),
    createStation(40210, 'Damen', 41.8545, -87.676), createBend(41.8548, -87.6692),
    createStation(40830, '18th', 41.8579, -87.6691), createStation(41030, 'Polk', 41.8716, -87.6695),
    PAULINA_JUNCTION,
  ],
  southLoop: [WABASH_AND_VAN_BUREN, createBend(41.8744, -87.6261), createBend(41.8737, -87.6268), ROOSEVELT, SOUTH_SIDE_JUNCTION],
  midway: [
    SOUTH_SIDE_JUNCTION, createBend(41.8579, -87.6312), createStation(41130, 'Halsted', 41.8468, -87.6481),
    createStation(41060, 'Ashland', 41.8392, -87.6653), createStation(40120, '35th/Archer', 41.8294, -87.6806),
    createBend(41.8262, -87.6812), createBend(41.8062, -87.6801), createStation(40310, 'Western', 41.8045, -87.684),
    createStation(41150, 'Kedzie', 41.8042, -87.7044), createStation(40960, 'Pulaski', 41.7998, -87.7245),
    createBend(41.7958, -87.7372), createStation(40930, 'Midway', 41.7866, -87.7379),
  ],
  southSide: [
    SOUTH_SIDE_JUNCTION, createStation(41690, 'Cermak-McCormick Place', 41.8531, -87.6264),
    createStation(41120, '35th-Bronzeville-IIT', 41.8317, -87.6258), createBend(41.822, -87.6254),
    createStation(40300, 'Indiana', 41.8217, -87.6214), createBend(41.8213, -87.6191),
    createStation(41270, '43rd', 41.8165, -87.619), createStation(41080, '47th', 41.8092, -87.6188),
    createStation(40130, '51st', 41.8021, -87.6185), createStation(40510, 'Garfield', 41.7952, -87.6183),
    GREEN_BRANCH_JUNCTION,
  ],
  woodlawn: [
    GREEN_BRANCH_JUNCTION, createBend(41.7802, -87.6178), createStation(41140, 'King Drive', 41.7801, -87.6155),
    createStation(40720, 'Cottage Grove', 41.7803, -87.6059),
  ],
  englewood: [
    GREEN_BRANCH_JUNCTION, createBend(41.7864, -87.6305), createBend(41.7793, -87.6335),
    createStation(40940, 'Halsted', 41.7789, -87.6442), createStation(40290, 'Ashland/63rd', 41.7789, -87.6638),
  ],
};
