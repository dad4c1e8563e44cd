"""Groups nearby restaurants so that their map markers do not overlap."""

import math
from collections.abc import Iterable
from typing import NamedTuple

from dulang.restaurants.search.schemas import Bounds

# How many markers fit side by side on a phone's map. Their product bounds the marker count.
COLUMN_COUNT = 7
ROW_COUNT = 11
# About one metre.
MIN_SPACING_DEGREES = 1e-5


class Spacing(NamedTuple):
    """A distance along each axis, in degrees."""

    lat: float
    lng: float


class Group(NamedTuple):
    restaurant_count: int
    # The centroid.
    lat: float
    lng: float
    south: float
    west: float
    north: float
    east: float


def get_marker_spacing(viewport: Bounds) -> Spacing:
    lng_span = viewport.east - viewport.west + (360 if viewport.west > viewport.east else 0)
    return Spacing(
        lat=max((viewport.north - viewport.south) / ROW_COUNT, MIN_SPACING_DEGREES),
        lng=max(lng_span / COLUMN_COUNT, MIN_SPACING_DEGREES),
    )


def get_cell_size(spacing: Spacing) -> float:
    """Return the side of a grid cell: a power of two, so that panning keeps the same grid."""
    return 2.0 ** math.floor(math.log2(max(spacing)))


def merge_overlapping_groups(groups: Iterable[Group], spacing: Spacing) -> list[Group]:
    """Merge each group into a larger one within `spacing`, which keeps its position."""
    markers: list[Group] = []
    for group in sorted(groups, reverse=True):
        for index, marker in enumerate(markers):
            if (
                abs(marker.lat - group.lat) < spacing.lat
                and abs(marker.lng - group.lng) < spacing.lng
            ):
                markers[index] = merge_groups(marker, group)
                break
        else:
            markers.append(group)
    return markers


def merge_groups(first: Group, second: Group) -> Group:
    return Group(
        first.restaurant_count + second.restaurant_count,
        first.lat,
        first.lng,
        min(first.south, second.south),
        min(first.west, second.west),
        max(first.north, second.north),
        max(first.east, second.east),
    )
