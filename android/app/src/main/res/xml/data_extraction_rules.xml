<!-- From API 31, allowBackup="false" does not disable device transfer. The session token is
     encrypted with a device-bound key, and the caches hold chat messages. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="database" path="." />
        <exclude domain="file" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
