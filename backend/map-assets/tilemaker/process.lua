-- Turns OpenStreetMap tags into the part of the OpenMapTiles schema that the style draws.

node_keys = { "place", "natural", "mountain_pass", "amenity", "tourism", "shop" }

local function set(words)
  local members = {}
  for word in words:gmatch("%S+") do members[word] = true end
  return members
end

-- Numbers in these tables are the first zoom at which a feature appears.
local PLACES = {
  country = 0, state = 4, province = 4, city = 5, town = 7, village = 9, hamlet = 11,
  suburb = 12, quarter = 14, neighbourhood = 14, isolated_dwelling = 14, locality = 14,
}
local ROADS = {
  motorway = 4, trunk = 5, primary = 7, ferry = 8, secondary = 9, tertiary = 10, rail = 10,
  minor = 12, track = 12, service = 13, pedestrian = 13, path = 14,
}
local WATERWAYS = { river = 8, canal = 12, stream = 13 }

local ROAD_CLASSES = {
  unclassified = "minor", residential = "minor", living_street = "minor", road = "minor",
  footway = "path", cycleway = "path", bridleway = "path", steps = "path",
}
local COVER_CLASSES = {
  glacier = "ice", wood = "wood", forest = "wood", sand = "sand", beach = "sand", dune = "sand",
  park = "grass", garden = "grass",
}
local POI_CLASSES = {
  fuel = "fuel", hospital = "hospital", police = "police", camp_site = "campsite",
  caravan_site = "campsite", hotel = "lodging", hostel = "lodging", guest_house = "lodging",
  car_repair = "car", tyres = "car", supermarket = "grocery",
}
local UNPAVED = set "unpaved compacted dirt earth fine_gravel grass gravel ground mud pebblestone rock salt sand"
local BUILT_UP = set "residential commercial retail industrial"
local SUMMITS = set "peak volcano saddle"
local PROTECTED = set "national_park protected_area nature_reserve"
local ABSENT = { [""] = true, no = true }

local function name(osm)
  for _, key in ipairs { "name", "name:pt" } do
    if osm:Holds(key) then osm:Attribute(key, osm:Find(key)) end
  end
end

local function classify(osm, class, zoom)
  osm:Attribute("class", class)
  osm:MinZoom(zoom)
end

local function label(osm, layer, class, zoom)
  osm:LayerAsCentroid(layer)
  classify(osm, class, math.min(zoom, 14))
  name(osm)
end

-- The first of the keys' values that the table knows.
local function known(osm, values, ...)
  for _, key in ipairs { ... } do
    if values[osm:Find(key)] then return osm:Find(key) end
  end
end

-- The first zoom at which an area is about four pixels across.
local function area_zoom(osm)
  local metres_per_pixel_at_zoom_0 = 78271
  local across = math.sqrt(math.max(osm:Area(), 1))
  local zoom = math.ceil(math.log(4 * metres_per_pixel_at_zoom_0 / across) / math.log(2))
  return math.max(0, math.min(14, zoom))
end

local function place(osm)
  local class = known(osm, PLACES, "place")
  if not class then return end
  local population = tonumber((osm:Find("population"):gsub("[%s.,]", ""))) or 0
  local is_capital = class ~= "country" and known(osm, set "yes 2", "capital")
  -- Ten million people rank 1, a million 3, and so on down.
  local rank = math.max(1, math.ceil(15 - 2 * math.log(math.max(population, 100)) / math.log(10)))
  label(osm, "place", class, math.min(PLACES[class], (is_capital or rank <= 3) and 3 or 14))
  osm:AttributeNumeric("rank", rank)
  if is_capital then osm:AttributeNumeric("capital", 2) end
end

local function summit(osm)
  local is_pass = osm:Find("mountain_pass") == "yes"
  local class = is_pass and "saddle" or known(osm, SUMMITS, "natural")
  if not class then return end
  local metres = tonumber(osm:Find("ele"):match("^(%d+)%.?%d?%d? ?m?$") or "")
  local rank = (metres or 0) >= 5000 and 1 or (metres or 0) >= 2000 and 3 or 5
  label(osm, "mountain_peak", class, is_pass and 10 or 8 + rank)
  osm:AttributeNumeric("rank", rank)
  if metres then osm:AttributeNumeric("ele", metres) end
end

local function poi(osm)
  local kind = known(osm, POI_CLASSES, "amenity", "tourism", "shop")
  if kind then label(osm, "poi", POI_CLASSES[kind], 14) end
end

local function tunnel(osm)
  if not ABSENT[osm:Find("tunnel")] then osm:Attribute("brunnel", "tunnel") end
end

local function road(osm)
  local kind, links = osm:Find("highway"):gsub("_link$", "")
  if osm:Find("route") == "ferry" then kind = "ferry" end
  if osm:Find("railway") == "rail" and kind == "" and not osm:Holds("service") then kind = "rail" end
  local class = ROAD_CLASSES[kind] or kind
  local zoom = ROADS[class]
  if not zoom or osm:Find("area") == "yes" then return end

  osm:Layer("transportation", false)
  classify(osm, class, (links > 0 or kind == "unclassified") and 11 or zoom)
  tunnel(osm)
  if UNPAVED[osm:Find("surface")] then osm:Attribute("surface", "unpaved") end
  if links > 0 then return osm:AttributeNumeric("ramp", 1) end

  -- The number goes apart from the name, so that a road's many ways join into one long line.
  if osm:Holds("ref") then
    osm:Layer("transportation_name", false)
    classify(osm, class, math.min(zoom + 1, 14))
    osm:Attribute("ref", osm:Find("ref"))
  end
  if osm:Holds("name") then
    osm:Layer("transportation_name", false)
    classify(osm, class, zoom < ROADS.minor and 13 or 14)
    name(osm)
  end
end

local function waterway(osm)
  local class = known(osm, WATERWAYS, "waterway")
  if not class then return end
  osm:Layer("waterway", false)
  classify(osm, class, WATERWAYS[class])
  tunnel(osm)
  if class == "river" then name(osm) end
end

local function border(osm)
  local level = osm:Find("boundary") == "administrative" and tonumber(osm:Find("admin_level")) or 99
  while osm:NextRelation() do
    level = math.min(level, tonumber(osm:FindInRelation("admin_level")) or 99)
  end
  if level < 2 or level > 4 or osm:Holds("type") then return end
  local at_sea = osm:Find("maritime") == "yes" or osm:Find("natural") == "coastline"
  osm:Layer("boundary", false)
  osm:MinZoom(level == 2 and 0 or 3)
  osm:AttributeNumeric("admin_level", level)
  osm:AttributeNumeric("maritime", at_sea and 1 or 0)
end

local function area(osm, layer, class)
  osm:Layer(layer, true)
  classify(osm, class, area_zoom(osm))
end

local function water(osm)
  local is_river = osm:Find("waterway") == "riverbank" or osm:Find("water") == "river"
  if not (is_river or osm:Find("natural") == "water" or osm:Find("landuse") == "reservoir") then
    return
  end
  area(osm, "water", is_river and "river" or "lake")
  if osm:Find("intermittent") == "yes" then osm:AttributeNumeric("intermittent", 1) end
  if osm:Holds("name") and not is_river then label(osm, "water_name", "lake", area_zoom(osm) + 3) end
end

local function ground(osm)
  local cover = known(osm, COVER_CLASSES, "natural", "landuse", "leisure")
  if cover then
    area(osm, "landcover", COVER_CLASSES[cover])
    osm:Attribute("subclass", cover)
  end
  local use = known(osm, BUILT_UP, "landuse")
  if use then area(osm, "landuse", use) end
  if not ABSENT[osm:Find("building")] then osm:Layer("building", true) end
end

local function park(osm)
  local class = known(osm, PROTECTED, "boundary", "leisure")
  if not class then return end
  area(osm, "park", class)
  if osm:Holds("name") then label(osm, "park", class, area_zoom(osm) + 3) end
end

-- tilemaker 2 passes each callback an object; tilemaker 3 has the same calls as globals.
local GLOBALS = setmetatable({}, {
  __index = function(calls, call)
    calls[call] = function(_, ...) return _G[call](...) end
    return calls[call]
  end,
})

function init_function() end

function exit_function() end

function node_function(osm)
  osm = osm or GLOBALS
  if not osm:Holds("name") then return end
  place(osm)
  summit(osm)
  poi(osm)
end

function way_function(osm)
  osm = osm or GLOBALS
  road(osm)
  waterway(osm)
  border(osm)
  if not osm:IsClosed() then return end
  water(osm)
  ground(osm)
  park(osm)
  if osm:Holds("name") then poi(osm) end
end

function relation_scan_function(osm)
  osm = osm or GLOBALS
  local boundary = osm:Find("boundary")
  if boundary == "administrative" or (PROTECTED[boundary] and osm:Find("type") == "boundary") then
    osm:Accept()
  end
end

function relation_function(osm)
  park(osm or GLOBALS)
end
