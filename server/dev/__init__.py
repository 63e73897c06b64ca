"""Development tooling. The `ahi_viene` package imports nothing from here."""
