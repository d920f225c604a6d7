import { decodeLine } from '../geo/polyline';

const DECIMAL_COUNT = 3;

/** From the Pacific to the Atlantic. Natural Earth 1:10m, simplified to 0.01°. */
export const US_CANADA_BORDER = decodeLine(
  'au~A~vnF?ozt@e@c@iUFl@sMhAsDbEaAvALvNgEvE?x@k@fBaEp@_FWuJxByB\\iUh@mAnCy@t@cBq@uO]_AqAMa@aC]cG`@{QbAoCrAsMbAk@f@dDn@LX[?aJZgAlAi@~BMrEsDu@_DyBTg@i@]iLVq@nCgAr@_ApBmMrAcBp@h@h@kFRc@x@LDUIsD`@sBu@mHuEyK_CkK\\_A|@LrA}A|A[^gAi@kIh@kB}@sXn@{BnCaC|@uCy@uHhAeXiP_l@aBuOjd@s~Abq@}xBvAmAfMeDvIyKHwCmBgCQaAd@kDwAwEf@mDxDdBjDkB~@Z`F_AdBiCdAEhBeBGgAgBsDVoCQsHvEoH|JjGvZy}@lAuAzlB_Xx_@lOfCFfHfCvAUlCTfEtA`BdBXfC`ItJ`C`Lv@nA~BbBbKx@pEq@vDaCdJeXKaNg`@yfAyHi_AkZwkAkDiEsAUa@NcCjFwASaBtAkBc@gFTwJdFoHiY]aCLmrBg@uAmZkTcEcGwAwGa@c@eATkC_FwBkKoBoAkFaGsPyYyG}UOksEoA?sBeB{DcBk@tA[kB}AyBGoAzAiGoBaCyAgE\\wAbEqBwCsBeDE{@c@MwArAuCg@kBe@LwAvCg@LaDuAuDgFkBsH_A]yBLaDaGqBq@cAxBcCq@_Ah@u@cBcAc@sAb@Qh@g@EqDsBGi@kB]yBeFyPaCan@co@p@sIZ[jHF|CoH}A_HOkFuB{FXeDSeBu@E{@aAUcBt@iEfAmAdDkIfFsFr@sBteAy@j@q@fBnA|As@|BnAjBG~@{AWaAjBgC`@kBR}HZc@~BEnA`CpE{BhAF`BfAfA?dEeFZgAgBaCt@}C',
  DECIMAL_COUNT,
);

/** From the Beaufort Sea to Portland Canal. Natural Earth 1:10m, simplified to 0.02°. */
export const ALASKA_CANADA_BORDER = decodeLine(
  'e`gCvkrGbgQSjDy[sCwEpEq[uG_QYsd@tOpE~DgJdDcRvGaEd_@{|@jN{FhBp@nAk@oNog@o@{OgFoE{IDDeHiCwC_CpEkKkv@jM{ZdDLtBnChAqEzAr@jAgAxB_QtDeD~A}HvB_C|BRVgCtB[xB{DxFoWrIsK~GsM~@fAnA[nJqNtGyDvq@us@dF~EfBkRtIvC~B{MxAb@bCcBrD]?kOrJy[zBkTdD_FhA_JlEiCf@iRzCaCfFM',
  DECIMAL_COUNT,
);

/** From the Gulf coast to the Pacific. US Census Bureau, simplified to 0.005°. */
export const US_MEXICO_BORDER = decodeLine(
  'auq@rv|DKdDL|A^?TtChDh@SnCcAp@EjB}Aj@GlAgD`CS|Ew@nALxBYp@ZbD]\\@zAp@Tu@fAVnCe@v@d@j@a@bBs@x@i@UArBkAR@jBaCvCR~@sArDd@fC{@zAuBjBMfAw@LSx@V`CoAtCDtAc@x@`@tAkA~@uAi@_BfAUlAgDTiAh@eCTk@x@sADmBr@iAxBu@Ok@|A_Ap@a@c@mAnAK~@yAFu@k@oBTq@[sCZk@pB}@EStAs@aAsCa@s@RgB[O|AcCc@aBtAVp@oAp@^~@cA`AHdAyC`CS~@_ATNx@aAfAuA?k@p@gAUqA|AoAM[xBkCp@e@fAwBv@{AzFyAZ@p@cB|AaAMkDxBoAUcA`Aq@aAQtAqA`AaA]o@bBy@Eo@jBuAZgAMk@x@}BZAj@uC~@Ax@oAh@cCGuDr@mA~BeAfAWUyB`AeAbDs@LmAxBk@`CoC|Ac@?c@xDkAj@KbDaBUmBLIb@rBj@m@h@{AMm@xByD|AFx@w@~@j@|AkAp@l@x@TfGu@hCLh@e@jBV|Cg@tAJxBd@Zc@zDuAlAB|AcAnC\\bB~DfAa@rF~@~@Qp@t@|COp@zAx@f@MbAzAtA??r@dBLr@lAv@EbBp@vAMrAb@FdAzBT~@b@d@gA~@b@`A`CMfArBp@fAxB|@p@pCZJdBWxBPhBoAdBg@`E_E`Ew@jDLfAaA|CcC~Bg@|Ac@vGo@xBiBfCSlAkChCg@?qAbBKtCm@tAy@b@eCvEiA~@}Dp@_BtAeBr@kBzAeB?aBp@{Bi@{AT_BOsBr@s@lAkATaAzAs@Fy@|Aw@MoHzAeAp@EtA{CnA?jBqBbBQtAg@T{@jBFtAo@p@cA|EaA?kEzHuD|A_AtAm@~Bw@`AC~@}@LuDjD{@nC{AZw@dBKtCeCzFuClAi@fAsBj@yCzAeA`AaAfC`@lAeAnA?~gBb[?@drDqXpoAan@~wCqBc@[b@gBGYw@qDyBvEh|AxC|w@',
  DECIMAL_COUNT,
);
