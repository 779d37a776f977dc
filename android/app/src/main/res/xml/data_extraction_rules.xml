<!--
  From Android 12, allowBackup="false" no longer stops a transfer to a new phone. The encrypted
  preferences that hold the capsule key cannot be read there, because Keystore keys do not transfer.
  The other domains hold the sign-in token and cached account data.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
