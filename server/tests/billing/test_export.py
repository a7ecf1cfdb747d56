from tests.support.export import download_files, read_records


async def test_the_export_has_the_purchase_without_its_receipt(subscriber, receipt):
    files = await download_files(subscriber)

    [purchase] = read_records(files, "purchases")
    assert purchase["store"] == "appStore"
    assert receipt.encode() not in b"".join(files.values())
