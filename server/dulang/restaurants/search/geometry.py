"""Conversions between kilometres, degrees and the unit sphere of Restaurant.position."""

import math

from dulang.restaurants.search.schemas import Bounds, Location

EARTH_RADIUS_KM = 6371.0088


def convert_km_to_chord(distance_km: float) -> float:
    return 2 * math.sin(distance_km / EARTH_RADIUS_KM / 2)


def convert_chord_to_km(chord: float) -> float:
    return 2 * EARTH_RADIUS_KM * math.asin(min(chord / 2, 1))


def get_unit_vector(location: Location) -> list[float]:
    lat, lng = math.radians(location.lat), math.radians(location.lng)
    return [math.cos(lat) * math.cos(lng), math.cos(lat) * math.sin(lng), math.sin(lat)]


def get_circle_bounds(center: Location, radius_km: float) -> Bounds:
    """Return a rectangle that contains the circle."""
    lat_delta = math.degrees(radius_km / EARTH_RADIUS_KM)
    polar_lat = min(abs(center.lat) + lat_delta, 90)
    lng_delta = lat_delta / math.cos(math.radians(polar_lat))
    west, east = center.lng - lng_delta, center.lng + lng_delta
    if west < -180 or east > 180:
        west, east = -180, 180
    return Bounds(south=center.lat - lat_delta, west=west, north=center.lat + lat_delta, east=east)
