/**
 * The towns of the areas that the catalogue lacks, and the two ends of the roads that it has, in
 * order along the road. The place index says where they are.
 */
const LISTS: Record<string, string> = {
  austral: "Puerto Montt CL; Villa O'Higgins CL",
  ruta40: 'La Quiaca AR; Río Gallegos AR',
  ruta3: 'Buenos Aires AR; Ushuaia AR',
  real: 'Diamantina mg; Paraty rj',
  panamerican: `Puerto Montt CL; Santiago CL; La Serena CL; Antofagasta CL; Arica CL; Nazca PE;
    Lima PE; Trujillo PE; Máncora PE; Cuenca EC; Quito EC; Popayán CO; Medellín CO`,
  interoceanic: `Rio Branco ac; Assis Brasil ac; Puerto Maldonado PE; Cusco PE; Abancay PE;
    Nazca PE`,
  transamazon: `Marabá pa; Altamira pa; Rurópolis pa; Itaituba pa; Jacareacanga pa; Apuí am;
    Humaitá am`,
  br319: 'Porto Velho ro; Humaitá am; Careiro am; Manaus am',
  br101: `Torres rs; Florianópolis sc; Ubatuba sp; Paraty rj; Rio de Janeiro rj; Vitória es;
    Porto Seguro ba; Itacaré ba; Aracaju se; Maceió al; Recife pe; João Pessoa pb; Natal rn`,
  sun: 'Caxias do Sul rs; Cambará do Sul rs; Torres rs',
  romantic: 'Dois Irmãos rs; Nova Petrópolis rs; Gramado rs; Canela rs',
  sevenLakes: 'San Martín de los Andes AR; Villa La Angostura AR',
  aparados: 'Cambará do Sul rs; Praia Grande sc; São José dos Ausentes rs; Urubici sc',
  european: 'Blumenau sc; Pomerode sc; Timbó sc',
  spas: 'São Lourenço mg; Caxambu mg; Lambari mg',
  capixaba: 'Santa Teresa es; Domingos Martins es; Venda Nova do Imigrante es',
  rioLakes: 'Saquarema rj; Arraial do Cabo rj; Cabo Frio rj; Armação dos Búzios rj',
  cordoba: 'Capilla del Monte AR; Villa Carlos Paz AR; Mina Clavero AR; Villa General Belgrano AR',
  chiquitos: 'San José de Chiquitos BO; San Ignacio de Velasco BO; Concepción BO',
  llanos: 'Villavicencio CO; Barinas VE; San Fernando de Apure VE',
  amazon: 'Tena EC',
  caribbean: 'Cartagena CO; Santa Marta CO; Riohacha CO',
};

export interface AreaTown {
  name: string;
  /** A country's in upper case, or a Brazilian state's in lower. */
  code: string;
}

export function townsOfArea(tag: string): AreaTown[] {
  const rows = LISTS[tag]?.split(/;\s+/) ?? [];
  return rows.map(row => ({ name: row.slice(0, -3), code: row.slice(-2) }));
}
