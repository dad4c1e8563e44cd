from dulang.ingredients.check import check_ingredients


def get_result(text):
    """The highest severity flagged, else `no_flags` or `unrecognized`."""
    check = check_ingredients(text)
    if check.flags:
        return check.flags[0].severity
    return "no_flags" if check.is_recognized else "unrecognized"


def list_flagged_ingredients(text):
    return [flag.ingredient for flag in check_ingredients(text).flags]


def slice_utf16(text, span):
    """What JavaScript's `text.slice(span.start, span.end)` returns."""
    code_units = text.encode("utf-16-le", "surrogatepass")
    return code_units[span.start * 2 : span.end * 2].decode("utf-16-le", "surrogatepass")
