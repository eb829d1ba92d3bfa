"""Builds METAR bulk files. Keyword arguments are column names."""

HEADER = (
    "raw_text,station_id,observation_time,latitude,longitude,temp_c,wx_string,"
    "sky_cover,cloud_base_ft_agl,sky_cover,cloud_base_ft_agl"
)


def build_row(**cells):
    row = {
        "raw_text": "METAR EGXX 201520Z 24010KT 9999",
        "station_id": "EGXX",
        "observation_time": "2026-03-20T15:20:00.000Z",
        "latitude": "51.4770",
        "longitude": "-0.4610",
        "temp_c": "11.7",
        "wx_string": "",
        "sky_cover": "FEW",
        "cloud_base": "",
        "second_sky_cover": "",
        "second_cloud_base": "",
        **cells,
    }
    return ",".join(row.values())


def build_csv(*rows):
    return "\n".join([HEADER, *rows]) + "\n"
