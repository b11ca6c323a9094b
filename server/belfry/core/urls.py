# What follows `://`: a host name with a dot and no credentials, then an optional port and path.
# Forms read it from the OpenAPI file, so it must stay valid in Rust, Python and JavaScript.
HOST_AND_PATH_PATTERN = r"[^\s/\\?#@:.]+(\.[^\s/\\?#@:.]+)+(:[0-9]{1,5})?([/?#]\S*)?"
