<!-- Past 25 MB Android backs up nothing, so sounds must not count against the library. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="async-storage/databases/thrum-sounds" />
    </cloud-backup>
</data-extraction-rules>
