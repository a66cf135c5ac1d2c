class MapFileError(Exception):
    """A map source or tile set cannot be used. The message names the file and the cause."""
