from enum import StrEnum


class Country(StrEnum):
    """The ISO 3166-1 alpha-2 codes of the countries that the directory covers."""

    SG = "SG"
    MY = "MY"
    CN = "CN"
    VN = "VN"
    JP = "JP"
    AU = "AU"
    ID = "ID"
    KR = "KR"
    US = "US"
