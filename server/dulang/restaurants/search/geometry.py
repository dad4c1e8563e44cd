"""Conversions between kilometres, degrees and the unit sphere of Restaurant.position."""

import math

from dulang.restaurants.search.schemas import Location

EARTH_RADIUS_KM = 6371.0088


def convert_km_to_chord(distance_km: float) -> float:
    return 2 * math.sin(distance_km / EARTH_RADIUS_KM / 2)


def convert_chord_to_km(chord: float) -> float:
    return 2 * EARTH_RADIUS_KM * math.asin(min(chord / 2, 1))


def get_unit_vector(location: Location) -> list[float]:
    lat, lng = math.radians(location.lat), math.radians(location.lng)
    return [math.cos(lat) * math.cos(lng), math.cos(lat) * math.sin(lng), math.sin(lat)]
