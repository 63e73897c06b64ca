from datetime import datetime

from ahi_viene.schemas import ApiModel


class Favourite(ApiModel):
    route_id: str
    created_at: datetime


class FavouriteList(ApiModel):
    routes: list[Favourite]
