-- Turns an OpenStreetMap extract into the vector tiles that mapmaker reads. For tilemaker 2.2.
--
-- Layers and classes are those of OpenMapTiles, with more classes and a `barrier` layer. Tags about
-- access and difficulty are copied as they are: mapmaker/src/sources/ decides what they mean.

node_keys = { "place", "natural", "mountain_pass", "barrier", "amenity", "tourism", "railway", "aerialway" }

local NAME_TAGS = { "name", "name:en", "name:fr", "alt_name" }
local WAY_TAGS = {
    "ref", "designation", "access", "foot", "vehicle", "bicycle", "motorroad",
    "oneway", "oneway:bicycle", "junction", "sac_scale", "footway", "service",
}

-- From a list of each class's tag values, a table of each value's class.
local function classes(values_by_class)
    local found = {}
    for class, values in pairs(values_by_class) do
        for value in values:gmatch("%S+") do found[value] = class end
    end
    return found
end

local HIGHWAYS = classes {
    motorway = "motorway motorway_link",
    trunk = "trunk trunk_link",
    primary = "primary primary_link",
    secondary = "secondary secondary_link",
    tertiary = "tertiary tertiary_link",
    minor = "unclassified road residential living_street",
    service = "service",
    track = "track",
    path = "path footway steps bridleway cycleway pedestrian via_ferrata",
}
local RAILWAYS = classes { rail = "rail narrow_gauge preserved funicular light_rail" }
local LIFTS = classes { aerialway = "cable_car gondola mixed_lift chair_lift drag_lift platter t-bar j-bar" }
local FERRIES = classes { ferry = "ferry" }
local WATERWAYS = classes { river = "river", canal = "canal", stream = "stream", ditch = "ditch drain" }
local BARRIERS = classes { wall = "wall dry_stone_wall city_wall", fence = "fence", hedge = "hedge tree_row", cliff = "cliff" }
local OPENINGS = classes { gate = "gate kissing_gate wicket_gate hampshire_gate", stile = "stile horse_stile" }
local COVER = classes {
    wood = "wood forest",
    farmland = "farmland orchard vineyard allotments",
    grass = "grass meadow village_green recreation_ground park golf_course scrub",
    wetland = "wetland mud",
    sand = "sand beach shingle",
    rock = "bare_rock rock scree",
    ice = "glacier",
}
local BUILT_UP = classes { residential = "residential", commercial = "commercial retail", industrial = "industrial" }
local PEAKS = classes { peak = "peak hill", volcano = "volcano", saddle = "saddle" }
local NAMED_GROUND = classes { wood = "wood forest", glacier = "glacier", locality = "cliff ridge arete valley heath fell moor" }
local FACILITIES = classes {
    lodging = "alpine_hut wilderness_hut hostel",
    campsite = "camp_site",
    attraction = "viewpoint",
    parking = "parking",
    beer = "pub",
    shelter = "shelter",
    place_of_worship = "place_of_worship",
}
local STATIONS = classes { station = "station halt" }
local TRAIL_RANKS = { nwn = 3, iwn = 2, rwn = 1 }

-- The class of the first of these tags that has one, and that tag's value.
local function classify(object, class_by_value, ...)
    for _, key in ipairs({ ... }) do
        local value = object:Find(key)
        if class_by_value[value] then return class_by_value[value], value end
    end
end

local function is_set(object, key)
    return object:Holds(key) and object:Find(key) ~= "no"
end

local function copy_tags(object, keys)
    for _, key in ipairs(keys) do
        if object:Holds(key) then object:Attribute(key, object:Find(key)) end
    end
end

local function set_class(object, class, subclass)
    object:Attribute("class", class)
    if subclass then object:Attribute("subclass", subclass) end
end

-- Each writer does nothing without a class, and says whether it wrote.

local function write_point(object, layer, class, subclass)
    if not class then return false end
    object:LayerAsCentroid(layer)
    set_class(object, class, subclass)
    copy_tags(object, NAME_TAGS)
    local height_m = tonumber(object:Find("ele"):match("^([%d.]+) ?m?$") or "")
    if height_m then object:AttributeNumeric("ele", height_m) end
    return true
end

local function write_line(way, layer, class, subclass)
    if not class then return false end
    way:Layer(layer, false)
    set_class(way, class, subclass)
    if is_set(way, "bridge") then
        way:Attribute("brunnel", "bridge")
    elseif is_set(way, "tunnel") then
        way:Attribute("brunnel", "tunnel")
    end
    return true
end

local function write_area(way, layer, class, subclass)
    if not class then return false end
    way:Layer(layer, true)
    set_class(way, class, subclass)
    return true
end

local function facility_of(object)
    for _, key in ipairs({ "railway", "aerialway" }) do
        if STATIONS[object:Find(key)] then return key, "station" end
    end
    local access = object:Find("access")
    local is_private = access == "private" or access == "no" or access == "customers"
    if is_private or object:Find("shelter_type") == "public_transport" then return nil end
    return classify(object, FACILITIES, "tourism", "amenity")
end

-- Places and facilities are mapped as nodes or as outlines, and drawn at a point either way.
local function write_points(object)
    write_point(object, "poi", facility_of(object))
    if not object:Holds("name") then return end
    local place = object:Holds("place") and object:Find("place")
    write_point(object, "place", place or classify(object, NAMED_GROUND, "natural", "landuse"))
end

function node_function(node)
    write_points(node)
    write_point(node, "barrier", classify(node, OPENINGS, "barrier"))
    write_point(node, "mountain_peak", is_set(node, "mountain_pass") and "saddle" or PEAKS[node:Find("natural")])
end

function relation_scan_function(relation)
    local route = relation:Find("route")
    local is_trail = (route == "hiking" or route == "foot") and TRAIL_RANKS[relation:Find("network")]
    local is_border = relation:Find("boundary") == "administrative" and relation:Find("admin_level") == "2"
    if is_trail or is_border then relation:Accept() end
end

-- A GR is known by its number, and a British trail by its name, without that of the stage.
local function trail_label(ref, name)
    local number = ref:match("^GR ?(%d[%w.]*)")
    if number then return "GR " .. number end
    return ref:match("^GRP") or ref:match("^HRP") or name:match("^HRP") or (name:gsub(" ?[(:].*", ""):gsub(" %- .*", ""))
end

-- The most important trail that follows a way, and whether the way is a national border.
local function read_relations(way)
    local trail, best_rank, is_border = nil, 0, false
    while way:NextRelation() do
        local rank = TRAIL_RANKS[way:FindInRelation("network")]
        local label = trail_label(way:FindInRelation("ref"), way:FindInRelation("name"))
        if not rank then
            is_border = true
        -- Ties go by the alphabet, as relations come in no fixed order.
        elseif label ~= "" and (rank > best_rank or (rank == best_rank and label < trail)) then
            trail, best_rank = label, rank
        end
    end
    return trail, is_border
end

local function write_transport(way, trail)
    local is_written = write_line(way, "transportation", classify(way, HIGHWAYS, "highway"))
        or write_line(way, "transportation", classify(way, RAILWAYS, "railway"))
        or write_line(way, "transportation", classify(way, LIFTS, "aerialway"))
        or write_line(way, "transportation", classify(way, FERRIES, "route"))
    if not is_written then return end
    copy_tags(way, NAME_TAGS)
    copy_tags(way, WAY_TAGS)
    if trail then way:Attribute("trail", trail) end
end

local function write_areas(way)
    if is_set(way, "building") then way:Layer("building", true) end
    write_area(way, "landuse", classify(way, BUILT_UP, "landuse"))

    local cover, subclass = classify(way, COVER, "natural", "landuse", "leisure")
    local detail = ({ wood = "leaf_type", wetland = "wetland" })[cover]
    write_area(way, "landcover", cover, detail and way:Holds(detail) and way:Find(detail) or subclass)

    if way:Find("natural") == "water" or way:Find("landuse") == "reservoir" then
        local is_river = WATERWAYS[way:Find("water")]
        write_area(way, "water", is_river and "river" or "lake")
        if way:Holds("name") and not is_river then write_point(way, "water_name", "lake") end
    end
end

function way_function(way)
    local trail, is_border = read_relations(way)
    if is_border and not is_set(way, "maritime") then
        way:Layer("boundary", false)
        way:AttributeNumeric("admin_level", 2)
    end
    -- A square or a platform has an outline, but no line to follow.
    if not is_set(way, "area") and way:Find("type") ~= "multipolygon" then write_transport(way, trail) end
    if write_line(way, "waterway", WATERWAYS[way:Find("waterway")]) then copy_tags(way, NAME_TAGS) end
    write_line(way, "barrier", classify(way, BARRIERS, "barrier", "natural"))
    if way:IsClosed() then write_areas(way) end
    write_points(way)
end

-- Gives the coastline's polygons their class.
function attribute_function()
    return { class = "ocean" }
end
