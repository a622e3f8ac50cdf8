function splitList(text: string): string[] {
  return text.trim().split(/,\s*/);
}

/** Ranked as countries are. The countries themselves come from the runtime's locale data. */
export const MAJOR_FOREIGN_AREAS = splitList(`
  Republic of Ireland, Southern Ireland, Eire, Channel Islands, IoM, Alderney, Sark, Herm,
  USA, America, United States of America, Holland, Czech Republic, Turkey, UAE, Korea,
  Europe, Africa, Asia, North America, South America, Scandinavia`);

/** Ranked as well-known cities are, so a UK village of the same name wins. */
export const OTHER_FOREIGN_AREAS = splitList(`
  Alps, French Alps, Swiss Alps, Dolomites, Pyrenees, Himalayas, Andes, Rockies, Black Forest, Tyrol,
  Algarve, Andalusia, Bavaria, Brittany, Catalonia, Dordogne, Normandy, Provence, Tuscany, Patagonia,
  Azores, Bali, Canary Islands, Corfu, Corsica, Crete, Gran Canaria, Ibiza, Lanzarote, Madeira, Majorca,
  Mallorca, Menorca, Sardinia, Sicily, Tenerife, Connemara, Burren, Wicklow Mountains, Ring of Kerry,
  Alabama, Alaska, Arizona, California, Colorado, Connecticut, Florida, Hawaii, Illinois, Maine, Maryland,
  Massachusetts, Michigan, Nevada, New Hampshire, New Jersey, North Carolina, Ohio, Oregon, Pennsylvania,
  Tennessee, Texas, Utah, Vermont, Virginia, Alberta, British Columbia, Nova Scotia, Ontario, Quebec,
  New South Wales, NSW, Queensland, Tasmania, Western Australia`);

export const REPUBLIC_OF_IRELAND_COUNTIES = splitList(`
  Carlow, Cavan, Clare, Cork, Donegal, Dublin, Galway, Kerry, Kildare, Kilkenny, Laois, Leitrim, Limerick,
  Longford, Louth, Mayo, Meath, Monaghan, Offaly, Roscommon, Sligo, Tipperary, Waterford, Westmeath,
  Wexford, Wicklow`);

/** Places that walkers in the UK know, but that are too small for the world cities file or to rank in it. */
export const WELL_KNOWN_FOREIGN_PLACES = splitList(`
  Peel, Ramsey, Castletown, Port Erin, Port St Mary, Laxey, Onchan, Kirk Michael, Ballasalla, Snaefell,
  St Helier, St Brelade, St Aubin, St Ouen, Gorey, St Peter Port, St Sampson,
  Achill, Adare, Arklow, Ballina, Ballybofey, Ballyshannon, Bantry, Blarney, Buncrana, Bundoran, Carlingford,
  Carrauntoohil, Carrick-on-Shannon, Cashel, Castlebar, Clifden, Cliffs of Moher, Clonakilty, Clones, Clonmel,
  Cobh, Croagh Patrick, Dalkey, Dingle, Doolin, Drogheda, Dundalk, Dunfanaghy, Dungarvan, Ennis, Enniscorthy,
  Enniskerry, Glendalough, Howth, Kenmare, Killarney, Killybegs, Kinsale, Lifford, Mallow, Maynooth, Moville,
  Mullingar, Nenagh, Portlaoise, Shannon, Skibbereen, Thurles, Tramore, Tuam, Tullamore, Westport, Youghal,
  Benidorm, Bruges, Calais, Cannes, Chamonix, Dunkirk, Grindelwald, Interlaken, Nice, Pisa, Venice, Zermatt,
  Everest, Mount Everest, Grand Canyon, Kilimanjaro, Lake Como, Lake Garda, Machu Picchu, Matterhorn,
  Mont Blanc, Yosemite, Cologne, Split`);

/** Recognised even in a bundle that was built without the world cities file. */
export const MAJOR_FOREIGN_CITIES = splitList(`
  Amsterdam, Athens, Barcelona, Berlin, Brussels, Copenhagen, Dublin, Lisbon, Madrid, New York, Oslo, Paris,
  Prague, Rome, Stockholm, Sydney, Tokyo, Vienna`);
