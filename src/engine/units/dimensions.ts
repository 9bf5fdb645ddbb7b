export const COLUMN_ROWS = 9;

interface NamedDimension<Id extends string> {
  readonly id: Id;
  /** As sources. The first nine are its unit column, and any others complete its menu. */
  readonly units: readonly string[];
}

const dimension = <Id extends string>(id: Id, ...units: [column: string, more?: string]): NamedDimension<Id> => ({
  id,
  units: units.join(' ').split(' '),
});

/** Each has a soft menu. */
export const NAMED_DIMENSIONS = [
  dimension('length', 'km m cm mm ft in yd mi nmi', 'µm nm mil fath rd chain furlong ftUS miUS Å fermi au lyr pc Mpc'),
  dimension('area', 'km^2 ha m^2 cm^2 mm^2 ft^2 in^2 yd^2 acre', 'mi^2 are kcmil cmil b'),
  dimension(
    'volume',
    'm^3 L mL ft^3 in^3 yd^3 gal qt bdft',
    'cm^3 mm^3 pt cup floz tbsp tsp bbl bu pk cord st acre*ft galUK galC ozUK',
  ),
  dimension('mass', 'kg g t lb oz slug grain ton mg', 'µg stone tonUK ozt lbt ct u'),
  dimension('time', 's min h d wk yr ms µs ns'),
  dimension('angle', '° rad rev grad arcmin arcs mrad µrad nrad'),
  dimension('temperature', '°C °F K °R mK µK nK kK MK', 'Δ°C Δ°F'),
  dimension('speed', 'm/s km/h mph ft/s knot ft/min m/min in/s mm/s', 'cm/s c'),
  dimension('acceleration', 'm/s^2 ft/s^2 ga in/s^2 cm/s^2 mm/s^2 km/s^2 kph/s mph/s'),
  dimension('force', 'N kN MN lbf kip tonf kgf tf dyn', 'ozf gf pdl'),
  dimension('pressure', 'Pa kPa MPa psi psf ksi bar atm mmHg', 'GPa ksf kgf/cm^2 mbar torr inHg inH2O ftH2O mH2O'),
  dimension('lineLoad', 'N/m kN/m N/mm kN/mm kgf/m plf klf lbf/in kip/in'),
  dimension('energy', 'J kJ kWh Btu kcal N*m kN*m lbf*ft kip*ft', 'MJ Wh cal kBtu MMBtu therm eV keV MeV erg'),
  dimension('torque', 'N*m kN*m N*mm kgf*m lbf*ft lbf*in kip*ft kip*in J', 'ozf*in'),
  dimension('power', 'W kW MW mW hp CV Btu/h TR lbf*ft/s', 'VA kVA kcal/h var kvar'),
  dimension('density', 'kg/m^3 g/cm^3 t/m^3 kg/L lb/ft^3 lb/in^3 lb/yd^3 lb/gal ton/yd^3', 'slug/ft^3 g/L mg/L'),
  dimension('unitWeight', 'N/m^3 kN/m^3 kgf/m^3 kPa/m pcf lbf/in^3 lbf/yd^3 kip/ft^3 psi/ft'),
  dimension('flow', 'm^3/s m^3/h L/s L/min gpm gph cfm cfs yd^3/h', 'L/h gal/d'),
  dimension('turningSpeed', 'rpm rev/s rad/s °/s rev/h rad/min °/min °/h rev/d'),
  dimension('frequency', 'Hz kHz MHz GHz THz mHz 1/s 1/min 1/h'),
  dimension('voltage', 'V mV µV nV pV kV MV GV TV'),
  dimension('current', 'A mA µA nA pA fA kA MA GA'),
  dimension('resistance', 'Ω mΩ µΩ nΩ pΩ kΩ MΩ GΩ TΩ', 'S mS µS'),
  dimension('charge', 'C mC µC nC pC kC Ah mAh Fdy'),
  dimension('capacitance', 'F mF µF nF pF fF aF kF MF'),
  dimension('inductance', 'H mH µH nH pH fH kH MH GH'),
  dimension('magneticField', 'T mT µT nT pT fT kT MT gauss', 'Wb mWb'),
  dimension('viscosity', 'Pa*s mPa*s µPa*s P cP lbf*s/ft^2 lbf*s/in^2 lb/(ft*s) lb/(ft*h)', 'St cSt'),
  dimension('amount', 'mol mmol µmol nmol pmol fmol kmol Mmol lbmol'),
  dimension('illuminance', 'lx klx Mlx mlx µlx nlx fc ph lm/in^2', 'lm cd sr sb lam flam'),
  dimension('radioactivity', 'Bq kBq MBq GBq Ci mCi µCi nCi pCi', 'Gy mGy Sv mSv rem mrem R'),
  dimension('secondMoment', 'm^4 cm^4 mm^4 in^4 ft^4 yd^4 dm^4 µm^4 km^4'),
  dimension(
    'specificHeat',
    'J/(kg*K) kJ/(kg*K) J/(g*K) Wh/(kg*K) kWh/(t*K) cal/(g*°C) kcal/(kg*°C) Btu/(lb*°F) lbf*ft/(lb*°R)',
  ),
  dimension(
    'conductivity',
    'W/(m*K) mW/(m*K) kW/(m*K) W/(cm*K) kcal/(h*m*°C) cal/(s*cm*°C) Btu/(h*ft*°F) Btu*in/(h*ft^2*°F) W/(ft*°F)',
  ),
  dimension(
    'heatTransfer',
    'W/(m^2*K) kW/(m^2*K) W/(cm^2*K) kJ/(h*m^2*K) kcal/(h*m^2*°C) Btu/(h*ft^2*°F) Btu/(s*ft^2*°F) Btu/(h*in^2*°F) W/(ft^2*°F)',
  ),
  dimension(
    'insulation',
    'm^2*K/W m^2*K/kW cm^2*K/W mm^2*K/W h*m^2*°C/kcal h*ft^2*°F/Btu s*ft^2*°F/Btu ft^2*°F/W in^2*°C/W',
  ),
] as const;

/** With those that come up as results more than they are typed, and have a column only. */
export const COLUMN_DIMENSIONS = [
  ...NAMED_DIMENSIONS,
  dimension('temperatureChange', 'Δ°C Δ°F K °R mK µK nK kK MK'),
  dimension('massFlow', 'kg/s kg/min kg/h g/s t/h lb/s lb/min lb/h ton/h'),
  dimension('coverage', 'm^2/L ft^2/gal yd^2/gal ft^2/yd^3 1/m 1/cm 1/mm 1/ft 1/in'),
  dimension('fuelEconomy', 'km/L mpg mi/galUK km/gal mi/L nmi/gal nmi/L 1/m^2 1/ft^2'),
  dimension('bendingStiffness', 'N*m^2 kN*m^2 MN*m^2 N*mm^2 kN*mm^2 lbf*in^2 lbf*ft^2 kip*in^2 kip*ft^2'),
  dimension('conductance', 'S mS µS nS pS fS kS MS GS'),
  dimension('magneticFlux', 'Wb mWb µWb nWb pWb fWb kWb MWb GWb'),
  dimension('kinematicViscosity', 'm^2/s mm^2/s St cSt m^2/h ft^2/s in^2/s ft^2/h acre/h'),
  dimension('ratio', 'mm/m cm/m in/ft ft/mi µm/m g/kg mg/kg mL/L floz/gal'),
  dimension('solidAngle', 'sr msr µsr nsr rad^2 mrad^2 °^2 arcmin^2 arcs^2'),
  dimension('luminousFlux', 'lm mlm µlm nlm plm klm Mlm Glm Tlm'),
  dimension('luminance', 'cd/m^2 kcd/m^2 mcd/m^2 cd/mm^2 cd/ft^2 cd/in^2 sb lam flam'),
  dimension('specificEnergy', 'J/kg kJ/kg MJ/kg Wh/kg kcal/kg Btu/lb lbf*ft/lb m^2/s^2 ft^2/s^2'),
  dimension('dose', 'Gy cGy mGy µGy Sv mSv µSv rem mrem'),
  dimension('heatFlux', 'W/m^2 kW/m^2 W/cm^2 mW/cm^2 W/ft^2 W/in^2 Btu/(h*ft^2) kcal/(h*m^2) kWh/(m^2*d)'),
] as const;

export type DimensionId = (typeof COLUMN_DIMENSIONS)[number]['id'];
